import { z } from 'zod';

export const MUSCLES = [
  'chest',
  'front_delts',
  'side_delts',
  'rear_delts',
  'biceps',
  'triceps',
  'forearms',
  'upper_back',
  'lats',
  'lower_back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
  'neck',
] as const;

export const muscleSchema = z.enum(MUSCLES);
export type Muscle = z.infer<typeof muscleSchema>;

const muscleRoleSchema = z.enum(['primary', 'supporting']);
export type MuscleRole = z.infer<typeof muscleRoleSchema>;

export const muscleRolesSchema = z.partialRecord(muscleSchema, muscleRoleSchema);
export type MuscleRoles = z.infer<typeof muscleRolesSchema>;

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  front_delts: 'Front delts',
  side_delts: 'Side delts',
  rear_delts: 'Rear delts',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  upper_back: 'Upper back',
  lats: 'Lats',
  lower_back: 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  calves: 'Calves',
  neck: 'Neck',
};

export const MUSCLE_REGIONS: readonly { label: string; muscles: readonly Muscle[] }[] = [
  { label: 'Chest and shoulders', muscles: ['chest', 'front_delts', 'side_delts', 'rear_delts'] },
  { label: 'Back and neck', muscles: ['lats', 'upper_back', 'lower_back', 'neck'] },
  { label: 'Arms and core', muscles: ['biceps', 'triceps', 'forearms', 'abs', 'obliques'] },
  { label: 'Legs', muscles: ['quads', 'hamstrings', 'glutes', 'adductors', 'calves'] },
];

export const CORE_MUSCLES: readonly Muscle[] = ['abs', 'obliques'];

export type Familiarity = 'new' | 'familiar' | 'trained';
export type RecoveryStatus = 'ready' | 'recovering' | 'fatigued';

export interface MuscleState {
  muscle: Muscle;
  /** Uncapped, in load units. */
  fatigue: number;
  recoveryPct: number;
  /** Null when the muscle is already ready. */
  readyAt: number | null;
  /** End of the latest loaded session that used the muscle. */
  lastTrained: number | null;
  sessionCount28d: number;
  /** Role-weighted load of the last 28 days. */
  load28d: number;
  familiarity: Familiarity;
}

export type MuscleStates = Record<Muscle, MuscleState>;

/** Lists the muscles of `roles` in canonical order, optionally only those with `role`. */
export function listMuscles(roles: MuscleRoles, role?: MuscleRole): Muscle[] {
  return MUSCLES.filter((muscle) => (role ? roles[muscle] === role : roles[muscle] !== undefined));
}

export function hasMuscles(roles: MuscleRoles): boolean {
  return Object.keys(roles).length > 0;
}

export function createMuscleRoles(
  primary: readonly Muscle[],
  supporting: readonly Muscle[] = [],
): MuscleRoles {
  const roles: MuscleRoles = {};
  for (const muscle of supporting) roles[muscle] = 'supporting';
  for (const muscle of primary) roles[muscle] = 'primary';
  return roles;
}
