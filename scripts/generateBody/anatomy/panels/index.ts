import type { Panel } from '../types';
import { ARM_PANELS } from './arm';
import { LEG_PANELS } from './leg';
import { SHOULDER_GIRDLE_PANELS } from './shoulderGirdle';
import { TRUNK_PANELS } from './trunk';

/** In descending priority: where outlines overlap, the earlier panel defines the border. */
export const PANELS: readonly Panel[] = [
  ...SHOULDER_GIRDLE_PANELS,
  ...TRUNK_PANELS,
  ...LEG_PANELS,
  ...ARM_PANELS,
];
