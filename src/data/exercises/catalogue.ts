import { ARM_EXERCISES } from './arm';
import { BACK_EXERCISES } from './back';
import { CARDIO_EXERCISES } from './cardio';
import { CHEST_EXERCISES } from './chest';
import type { CatalogueEntry } from './defineExercises';
import { FUNCTIONAL_EXERCISES } from './functional';
import { HIP_EXERCISES } from './hip';
import { LEG_EXERCISES } from './leg';
import { MOBILITY_EXERCISES } from './mobility';
import { SHOULDER_EXERCISES } from './shoulder';
import { TRUNK_EXERCISES } from './trunk';

/** Search breaks ties in this order, so each region lists its common lifts first. */
export const CATALOGUE: readonly CatalogueEntry[] = [
  ...CHEST_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...ARM_EXERCISES,
  ...LEG_EXERCISES,
  ...HIP_EXERCISES,
  ...TRUNK_EXERCISES,
  ...FUNCTIONAL_EXERCISES,
  ...CARDIO_EXERCISES,
  ...MOBILITY_EXERCISES,
];
