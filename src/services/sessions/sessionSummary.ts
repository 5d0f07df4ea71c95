import { calculateMuscleStates } from '@/domain/muscles/muscleStates';
import { isRestorativeType } from '@/models/activity';
import type { SessionDetail } from '@/models/history';
import { listMuscles, type MuscleState } from '@/models/muscle';
import type { TodaySnapshot } from '@/models/today';
import type { ServiceContext } from '@/services/context';
import { loadToday } from '@/services/today';

import { loadSessionDetail } from './sessionDetail';

interface MuscleEffect {
  state: MuscleState;
  /** What recovery would be now without the session. */
  previousRecoveryPct: number;
}

export interface SessionSummary extends Pick<SessionDetail, 'session' | 'exercises'> {
  /** Most fatigued first. Empty for mobility and cooldown, which add no fatigue. */
  effects: MuscleEffect[];
  today: TodaySnapshot;
}

/** Returns null for a session that no longer exists. */
export async function loadSessionSummary(
  context: ServiceContext,
  sessionId: string,
): Promise<SessionSummary | null> {
  const detail = await loadSessionDetail(context, sessionId);
  if (!detail) return null;
  const { session, exercises } = detail;
  const today = await loadToday(context);

  const otherSessions = today.sessions.filter(({ id }) => id !== sessionId);
  const previousStates = calculateMuscleStates(otherSessions, today.now);
  const muscles = isRestorativeType(session.activityType) ? [] : listMuscles(session.muscles);
  const effects = muscles
    .map((muscle) => ({
      state: today.muscles[muscle],
      previousRecoveryPct: previousStates[muscle].recoveryPct,
    }))
    .sort((left, right) => right.state.fatigue - left.state.fatigue);
  return { session, exercises, effects, today };
}
