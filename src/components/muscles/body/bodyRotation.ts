import type { Muscle } from '@/models/muscle';
import { durationsMs } from '@/theme/tokens';
import { clampNumber } from '@/utils/math';

const FULL_TURN = 2 * Math.PI;
const ANIMATION_MS = durationsMs.slow;
/** The exponent of the ease-out curve, which is also its initial slope. */
const EASING_EXPONENT = 3;

/** Yaws in radians. Each view shows its muscles squarely. */
export const VIEW_YAWS = { front: 0, oblique: -0.6, side: -1.3, back: Math.PI } as const;

export const MUSCLE_VIEWS: Record<Muscle, keyof typeof VIEW_YAWS> = {
  chest: 'front',
  front_delts: 'front',
  side_delts: 'side',
  rear_delts: 'back',
  biceps: 'front',
  triceps: 'back',
  forearms: 'oblique',
  upper_back: 'back',
  lats: 'back',
  lower_back: 'back',
  abs: 'front',
  obliques: 'oblique',
  glutes: 'back',
  quads: 'front',
  hamstrings: 'back',
  adductors: 'front',
  calves: 'back',
  neck: 'front',
};

/** The body's yaw. It lives outside React state, so that a drag or animation renders no component. */
export class BodyRotation {
  private startYaw = 0;
  private targetYaw = 0;
  private startTime = -Infinity;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly isMotionReduced: boolean) {}

  /** Calls `listener` when the yaw changes or an animation starts, until it is unsubscribed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Whether the front faces the camera once the animation ends. */
  readonly isFacingFront = (): boolean => Math.cos(this.targetYaw) >= 0;

  isAnimating(): boolean {
    return this.getProgress() < 1;
  }

  getYaw(): number {
    const remainingShare = (1 - this.getProgress()) ** EASING_EXPONENT;
    return this.targetYaw + (this.startYaw - this.targetYaw) * remainingShare;
  }

  /** Rotates at once and cancels any animation. */
  rotateBy(angle: number): void {
    this.setTarget(this.getYaw() + angle, false);
  }

  /** Continues at `radiansPerSecond` and decelerates to rest. */
  startInertia(radiansPerSecond: number): void {
    if (this.isMotionReduced) return;
    const angle = (radiansPerSecond * ANIMATION_MS) / 1000 / EASING_EXPONENT;
    this.setTarget(this.getYaw() + clampNumber(angle, -FULL_TURN, FULL_TURN), true);
  }

  /** Animates to the angle equivalent to `yaw` that is nearest to the current one. */
  rotateTo(yaw: number): void {
    const turnCount = Math.round((this.getYaw() - yaw) / FULL_TURN);
    this.setTarget(yaw + turnCount * FULL_TURN, !this.isMotionReduced);
  }

  private getProgress(): number {
    return Math.min(1, (performance.now() - this.startTime) / ANIMATION_MS);
  }

  private setTarget(yaw: number, isAnimated: boolean): void {
    this.startYaw = this.getYaw();
    this.targetYaw = yaw;
    this.startTime = isAnimated ? performance.now() : -Infinity;
    for (const listener of this.listeners) listener();
  }
}
