import { MUSCLES, type Muscle, type MuscleStates } from '@/models/muscle';
import { sumValues } from '@/utils/math';

const PUSH_MUSCLES: readonly Muscle[] = ['chest', 'front_delts', 'side_delts', 'triceps'];
const PULL_MUSCLES: readonly Muscle[] = ['lats', 'upper_back', 'rear_delts', 'biceps'];
// The trunk, neck and forearms stabilise lifts of every kind, so they count on neither side.
const UPPER_MUSCLES = [...PUSH_MUSCLES, ...PULL_MUSCLES];
const LOWER_MUSCLES: readonly Muscle[] = ['glutes', 'quads', 'hamstrings', 'adductors', 'calves'];

/** The third of the largest share in which a muscle's share lies. */
type VolumeLevel = 'high' | 'medium' | 'low';

interface MuscleShare {
  muscle: Muscle;
  /** Of all 28-day muscle load, from 0 to 1. */
  share: number;
  /** Of the most trained muscle's load, from 0 to 1. */
  relativeShare: number;
  level: VolumeLevel;
}

export interface MuscleBalance {
  /** The trained muscles, by descending share. */
  shares: MuscleShare[];
  untrainedMuscles: Muscle[];
  /** Push load over push and pull load; null when both are 0. */
  pushShare: number | null;
  /** Upper-body load over upper- and lower-body load; null when both are 0. */
  upperShare: number | null;
}

function getVolumeLevel(relativeShare: number): VolumeLevel {
  if (relativeShare > 2 / 3) return 'high';
  return relativeShare > 1 / 3 ? 'medium' : 'low';
}

export function calculateMuscleBalance(states: MuscleStates): MuscleBalance {
  function sumLoads(muscles: readonly Muscle[]): number {
    return sumValues(muscles.map((muscle) => states[muscle].load28d));
  }

  function calculateSideShare(side: readonly Muscle[], opposite: readonly Muscle[]): number | null {
    const combinedLoad = sumLoads([...side, ...opposite]);
    return combinedLoad === 0 ? null : sumLoads(side) / combinedLoad;
  }

  const trainedStates = Object.values(states)
    .filter((state) => state.load28d > 0)
    .sort((left, right) => right.load28d - left.load28d);
  const totalLoad = sumLoads(MUSCLES);
  const maxLoad = trainedStates[0]?.load28d ?? 0;
  return {
    shares: trainedStates.map(({ muscle, load28d }) => ({
      muscle,
      share: load28d / totalLoad,
      relativeShare: load28d / maxLoad,
      level: getVolumeLevel(load28d / maxLoad),
    })),
    untrainedMuscles: MUSCLES.filter((muscle) => states[muscle].load28d === 0),
    pushShare: calculateSideShare(PUSH_MUSCLES, PULL_MUSCLES),
    upperShare: calculateSideShare(UPPER_MUSCLES, LOWER_MUSCLES),
  };
}
