import { z } from 'zod';

import type { ActivityType } from './activity';
import type { Muscle } from './muscle';

export const SPORTS = [
  'strength',
  'functional',
  'cross_training',
  'calisthenics',
  'boot_camp',
  'core',
  'pilates',
  'running',
  'walking',
  'hiking',
  'cycling',
  'swimming',
  'rowing',
  'elliptical',
  'stairs',
  'jump_rope',
  'mixed_cardio',
  'hiit',
  'boxing',
  'martial_arts',
  'climbing',
  'soccer',
  'basketball',
  'tennis',
  'multisport',
  'yoga',
  'stretching',
  'tai_chi',
  'mind_body',
  'cooldown',
  'breathing',
  'other',
] as const;

export const sportSchema = z.enum(SPORTS);
export type Sport = z.infer<typeof sportSchema>;

interface SportDefinition {
  label: string;
  activityType: ActivityType;
  /** Default supporting muscles; only cardio sports have them. */
  supportingMuscles?: readonly Muscle[];
}

export const SPORT_DEFINITIONS: Record<Sport, SportDefinition> = {
  strength: { label: 'Strength training', activityType: 'strength' },
  functional: { label: 'Functional strength', activityType: 'functional' },
  cross_training: { label: 'Cross training', activityType: 'functional' },
  calisthenics: { label: 'Calisthenics', activityType: 'functional' },
  boot_camp: { label: 'Boot camp', activityType: 'functional' },
  core: { label: 'Core training', activityType: 'core' },
  pilates: { label: 'Pilates', activityType: 'core' },
  running: {
    label: 'Running',
    activityType: 'cardio',
    supportingMuscles: ['quads', 'hamstrings', 'glutes', 'calves'],
  },
  walking: { label: 'Walking', activityType: 'cardio' },
  hiking: {
    label: 'Hiking',
    activityType: 'cardio',
    supportingMuscles: ['quads', 'glutes', 'calves'],
  },
  cycling: { label: 'Cycling', activityType: 'cardio', supportingMuscles: ['quads', 'glutes'] },
  swimming: {
    label: 'Swimming',
    activityType: 'cardio',
    supportingMuscles: ['lats', 'upper_back', 'front_delts'],
  },
  rowing: {
    label: 'Rowing',
    activityType: 'cardio',
    supportingMuscles: ['quads', 'glutes', 'lats', 'upper_back'],
  },
  elliptical: {
    label: 'Elliptical',
    activityType: 'cardio',
    supportingMuscles: ['quads', 'glutes'],
  },
  stairs: {
    label: 'Stair climbing',
    activityType: 'cardio',
    supportingMuscles: ['quads', 'glutes', 'calves'],
  },
  jump_rope: { label: 'Jump rope', activityType: 'cardio', supportingMuscles: ['calves'] },
  mixed_cardio: { label: 'Mixed cardio', activityType: 'cardio' },
  hiit: { label: 'HIIT', activityType: 'hybrid' },
  boxing: { label: 'Boxing', activityType: 'hybrid' },
  martial_arts: { label: 'Martial arts', activityType: 'hybrid' },
  climbing: { label: 'Climbing', activityType: 'hybrid' },
  soccer: { label: 'Soccer', activityType: 'hybrid' },
  basketball: { label: 'Basketball', activityType: 'hybrid' },
  tennis: { label: 'Tennis', activityType: 'hybrid' },
  multisport: { label: 'Multisport', activityType: 'hybrid' },
  yoga: { label: 'Yoga', activityType: 'mobility' },
  stretching: { label: 'Stretching', activityType: 'mobility' },
  tai_chi: { label: 'Tai chi', activityType: 'mobility' },
  mind_body: { label: 'Mind and body', activityType: 'mobility' },
  cooldown: { label: 'Cooldown', activityType: 'cooldown' },
  breathing: { label: 'Guided breathing', activityType: 'cooldown' },
  // Hybrid is compatible with resistance and cardio, so an unknown workout attaches to either.
  other: { label: 'Workout', activityType: 'hybrid' },
};
