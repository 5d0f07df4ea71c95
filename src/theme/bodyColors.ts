/** Material colours of the 3D body. The legend shows the same values. */
export const muscleColors = {
  ready: '#45D9A4',
  recovering: '#FFC65C',
  fatigued: '#FF6863',
  flagged: '#C79BFF',
  untrained: '#9AA6B8',
  high: '#8FF0FF',
  medium: '#4AA8FF',
  low: '#7C86F5',
} as const;
export type MuscleColorName = keyof typeof muscleColors;

/** The colour at the low end of each recovery status; `muscleColors` has the high end. */
export const lowRecoveryColors = {
  ready: '#66DE92',
  recovering: '#FFB255',
  fatigued: '#F5485A',
} as const;

export const bodyColors = {
  /** The head, joints and grooves. */
  neutral: '#667187',
  skyLight: '#E6EDFF',
  groundLight: '#39404F',
  keyLight: '#FFF4E8',
  fillLight: '#D5E0FF',
  rightRimLight: '#9CC2FF',
  leftRimLight: '#CFE0FF',
} as const;
