import type { SessionDraft } from '@/models/sessionDraft';
import { parseNumericText } from '@/utils/numericText';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { setDraftValues } from './draftChanges';

/** People log after training, and typically within this time of its end. */
export const LOGGING_DELAY_MS = 3 * HOUR_MS;

function isDraftStale({ changedAt }: SessionDraft, now: number): boolean {
  return changedAt !== null && now - changedAt > LOGGING_DELAY_MS;
}

/** Without a chosen start the session ended now or, for a stale draft, at its last change. */
export function resolveDraftStart(draft: SessionDraft, now: number): number {
  if (draft.start !== null) return draft.start;
  const changedAt = draft.changedAt ?? now;
  const end = isDraftStale(draft, now) ? changedAt : Math.max(now, changedAt);
  const durationMin = parseNumericText(draft.durationMin) || 0;
  return (Math.floor(end / MINUTE_MS) - durationMin) * MINUTE_MS;
}

/** Records a change at `now`. A stale draft's start is fixed first, so that it keeps its day. */
export function markDraftChanged(draft: SessionDraft, now: number): SessionDraft {
  if (!isDraftStale(draft, now)) return { ...draft, changedAt: now };
  const { durationMin, healthWorkoutId } = draft;
  const start = resolveDraftStart(draft, now);
  return { ...setDraftValues(draft, { start, durationMin, healthWorkoutId }), changedAt: now };
}
