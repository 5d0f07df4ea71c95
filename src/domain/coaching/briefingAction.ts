import { isMissingMuscles } from '@/domain/history/missingMuscles';
import type { SessionOption } from '@/models/coaching';
import type { SessionTemplate } from '@/models/session';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';

import { isTrainingDecision, type Decision } from './decision';
import { formatLogLabel } from './phrases';
import { listSessionOptions } from './sessionOptions';

export type BriefingAction = { label: string } & (
  | { kind: 'logDay'; template: SessionTemplate }
  | { kind: 'logOption'; option: SessionOption }
  | { kind: 'swap'; day: SplitDay }
  | { kind: 'addMuscles'; sessionId: string }
  | { kind: 'showMuscles' }
);

/** Returns what the briefing's button does; null when the advice is to do nothing. */
export function getBriefingAction(
  snapshot: TodaySnapshot,
  decision: Decision,
): BriefingAction | null {
  if (decision.kind === 'sick' || decision.kind === 'protectSleep') return null;
  if (decision.kind === 'done') {
    return isMissingMuscles(decision.session)
      ? { kind: 'addMuscles', label: 'Add muscles', sessionId: decision.session.id }
      : { kind: 'showMuscles', label: 'See muscle recovery' };
  }
  if (decision.kind === 'swap') {
    return { kind: 'swap', label: `Swap to ${decision.day.name}`, day: decision.day };
  }

  const [option] = listSessionOptions(snapshot, decision);
  if (!option) return null;
  const day = isTrainingDecision(decision) ? decision.day : null;
  const label = formatLogLabel(option);
  // The form fills a whole split day from last time, which could bring a flagged muscle back.
  if (!day || snapshot.day.checkIn?.flaggedMuscles.length) {
    return { kind: 'logOption', label, option };
  }
  const effort =
    decision.kind === 'lighter' ? { rpe: option.maxRpe, durationMin: option.durationMin } : {};
  return { kind: 'logDay', label, template: { splitDayId: day.id, ...effort } };
}
