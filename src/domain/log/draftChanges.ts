import type { DraftValues, SessionDraft } from '@/models/sessionDraft';

/** These describe one another, so a suggestion never replaces only some of them. */
const CONTENT_KEYS: readonly (keyof DraftValues)[] = [
  'exercises',
  'muscles',
  'patterns',
  'equipment',
];

/** Applies `changes` and marks their keys as explicit, so that no suggestion replaces them. */
export function setDraftValues(draft: SessionDraft, changes: Partial<DraftValues>): SessionDraft {
  const changedKeys = Object.keys(changes) as (keyof DraftValues)[];
  const linkedKeys = changes.exercises ? CONTENT_KEYS : [];
  return {
    ...draft,
    ...changes,
    explicitKeys: [...new Set([...draft.explicitKeys, ...changedKeys, ...linkedKeys])],
  };
}

/** Applies those `suggestions` whose keys are not explicit. */
export function suggestDraftValues(
  draft: SessionDraft,
  suggestions: Partial<DraftValues>,
): SessionDraft {
  const explicitValues = Object.fromEntries(draft.explicitKeys.map((key) => [key, draft[key]]));
  return { ...draft, ...suggestions, ...explicitValues };
}
