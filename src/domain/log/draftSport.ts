import { createMuscleRoles, type MuscleRoles } from '@/models/muscle';
import type { SessionDraft } from '@/models/sessionDraft';
import { SPORT_DEFINITIONS, type Sport } from '@/models/sport';

import { setDraftValues } from './draftChanges';

export function getSportMuscles(sport: Sport | null): MuscleRoles {
  return createMuscleRoles([], sport ? SPORT_DEFINITIONS[sport].supportingMuscles : []);
}

/** A cardio sport also sets the muscles. */
export function selectSport(draft: SessionDraft, sport: Sport | null): SessionDraft {
  const changed = setDraftValues(draft, { sport });
  if (draft.activityType !== 'cardio') return changed;
  return { ...changed, muscles: getSportMuscles(sport) };
}
