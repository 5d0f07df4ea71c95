import type { Muscle } from '@/models/muscle';
import type { SplitDay } from '@/models/split';

export interface SplitPreset {
  name: string;
  days: readonly Omit<SplitDay, 'id'>[];
}

const LEG_MUSCLES: Muscle[] = ['quads', 'hamstrings', 'glutes', 'calves'];

export const DEFAULT_SPLIT_PRESET: SplitPreset = {
  name: 'Push / Pull / Legs',
  days: [
    { name: 'Push', muscles: ['chest', 'front_delts', 'side_delts', 'triceps'] },
    { name: 'Pull', muscles: ['lats', 'upper_back', 'rear_delts', 'biceps'] },
    { name: 'Legs', muscles: LEG_MUSCLES },
  ],
};

export const SPLIT_PRESETS: readonly SplitPreset[] = [
  DEFAULT_SPLIT_PRESET,
  {
    name: 'Upper / Lower',
    days: [
      {
        name: 'Upper',
        muscles: ['chest', 'lats', 'upper_back', 'front_delts', 'side_delts', 'biceps', 'triceps'],
      },
      { name: 'Lower', muscles: [...LEG_MUSCLES, 'abs'] },
    ],
  },
  {
    name: 'Full body',
    days: [
      {
        name: 'Full body',
        muscles: ['chest', 'lats', 'upper_back', 'front_delts', 'quads', 'hamstrings', 'glutes'],
      },
    ],
  },
  {
    name: 'Body part',
    days: [
      { name: 'Chest', muscles: ['chest'] },
      { name: 'Back', muscles: ['lats', 'upper_back', 'lower_back'] },
      { name: 'Shoulders', muscles: ['front_delts', 'side_delts', 'rear_delts'] },
      { name: 'Legs', muscles: LEG_MUSCLES },
      { name: 'Arms', muscles: ['biceps', 'triceps', 'forearms'] },
    ],
  },
];
