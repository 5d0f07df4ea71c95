export function interpolateNumbers(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Polynomial smooth minimum; equals `Math.min` where `a` and `b` differ by `radius` or more. */
export function smoothMin(a: number, b: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(a - b), 0) / radius;
  return Math.min(a, b) - (overlap * overlap * radius) / 4;
}

export function smoothMax(a: number, b: number, radius: number): number {
  return -smoothMin(-a, -b, radius);
}

/** Cubic Hermite interpolation; the slopes are per unit of `fraction`. */
export function interpolateHermite(
  start: number,
  startSlope: number,
  end: number,
  endSlope: number,
  fraction: number,
): number {
  const remainder = 1 - fraction;
  return (
    remainder * remainder * ((1 + 2 * fraction) * start + fraction * startSlope) +
    fraction * fraction * ((1 + 2 * remainder) * end - remainder * endSlope)
  );
}
