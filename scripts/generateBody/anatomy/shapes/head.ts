import type { Belly, LoftSection } from '../types';

export const HEAD_SECTIONS: readonly LoftSection[] = [
  [160.6, 0, 1.9, 8.9, 5.2, 2],
  [162.2, 0, 3.4, 9.7, 2.4, 2],
  [164.8, 0, 5.3, 9.7, -1.6, 1.9],
  [167.4, 0, 6.2, 9.8, -4.6, 1.9],
  [170.4, 0, 6.8, 9.6, -7, 2],
  [173, 0, 7, 9.45, -8.2, 2.1],
  [175.4, 0, 7, 9.6, -8.2, 2.15],
  [178, 0, 6.3, 8.7, -7.2, 2.1],
  [180.5, 0, 4, 5.5, -5, 2],
];

export const NOSE_SECTIONS: readonly LoftSection[] = [
  [165.4, 0, 1.3, 8.9, 7, 2],
  [167.4, 0, 1.5, 10.05, 7, 1.8],
  [169.3, 0, 1.5, 10.95, 7, 1.6],
  [171.4, 0, 1.2, 10.4, 7, 1.6],
  [173.6, 0, 1, 9.5, 7, 1.8],
  [176, 0, 1, 8.8, 7, 2],
];

export const HEAD_BELLIES: readonly Belly[] = [
  {
    name: 'cranium',
    origin: [0, 175.2, -9.2],
    insertion: [0, 176.4, 9.3],
    halfWidth: 7.3,
    halfThickness: 7.4,
    thicknessHint: [0, 1, 0],
    taper: -0.03,
    blendRadius: 1,
  },
  {
    name: 'ear',
    origin: [7.5, 174.2, -1.2],
    insertion: [6.5, 168.8, 0.2],
    halfWidth: 1.5,
    halfThickness: 0.75,
    thicknessHint: [1, 0, 0.3],
    taper: -0.2,
    blendRadius: 1,
  },
  {
    name: 'orbit',
    origin: [1, 172.7, 11.15],
    insertion: [7.2, 172.9, 8.25],
    halfWidth: 1.1,
    halfThickness: 1.25,
    thicknessHint: [0.45, 0, 1],
    taper: 0,
    blendRadius: -2.2,
  },
];
