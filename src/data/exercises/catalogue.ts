import { BACK_EXERCISES } from './back';
import { CHEST_EXERCISES } from './chest';
import type { CatalogueEntry } from './defineExercises';

/** Search breaks ties in this order, so each region lists its common lifts first. */
export const CATALOGUE: readonly CatalogueEntry[] = [...CHEST_EXERCISES, ...BACK_EXERCISES];
