import type { Muscle } from '@/models/muscle';

import type { Vector } from '../math/vector';

// Lengths are centimeters. +x is the figure's left, +y is up and +z is anterior.

/** A superellipse at `station` along a loft's axis. Exponent 2 is an ellipse; more is squarer. */
export type LoftSection = readonly [
  station: number,
  centerX: number,
  halfWidth: number,
  front: number,
  back: number,
  exponent: number,
];

/** A tapered ellipsoid whose tips are `origin` and `insertion`. */
export interface Belly {
  name: string;
  origin: Vector;
  insertion: Vector;
  halfWidth: number;
  halfThickness: number;
  /** Approximate direction of the thickness axis. */
  thicknessHint: Vector;
  /** Relative growth of both transverse radii from the center to `insertion`. */
  taper: number;
  /** A negative radius subtracts the belly. */
  blendRadius: number;
}

/** A finger or toe: two tapered capsules through three joints. */
export interface Digit {
  name: string;
  base: Vector;
  middle: Vector;
  tip: Vector;
  baseRadius: number;
  tipRadius: number;
}

/** A ray whose first surface crossing is a point of an outline. */
export type ControlPoint =
  | readonly [ray: 'front' | 'back', x: number, y: number, corner?: 'corner']
  | readonly [ray: 'top', x: number, z: number, corner?: 'corner']
  | readonly [ray: LoftName, degrees: number, station: number, corner?: 'corner'];

/** A loft that casts rays outward from its axis: 0° is anterior, 90° lateral, 180° posterior. */
export type LoftName = 'torso' | 'neck' | 'leg' | 'arm';

/** One visible muscle: a closed outline on the surface, raised outward. */
export interface Panel {
  name: string;
  muscle: Muscle;
  /** Displacement far from the border. */
  height: number;
  /** Border distance at which the displacement reaches 63% of `height`. */
  falloff: number;
  /** Where the fibers converge. Without it they run along the limb or trunk. */
  fiberPole?: Vector;
  outline: readonly ControlPoint[];
}
