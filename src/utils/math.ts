export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds to `fractionDigits` and never returns negative zero. */
export function roundNumber(value: number, fractionDigits = 0): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor + 0;
}

export function sumValues(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

/** Sample standard deviation; `values` needs at least two entries. */
export function calculateSampleSd(values: readonly number[]): number {
  const mean = calculateMean(values);
  let squaredSum = 0;
  for (const value of values) squaredSum += (value - mean) * (value - mean);
  return Math.sqrt(squaredSum / (values.length - 1));
}

export function sortAscending(values: Iterable<number>): number[] {
  return [...values].sort((left, right) => left - right);
}

/** Returns the middle value, or the lower of the middle two. `values` must not be empty. */
export function findLowerMedian(values: readonly number[]): number {
  const median = sortAscending(values)[Math.floor((values.length - 1) / 2)];
  if (median === undefined) throw new RangeError('findLowerMedian needs at least one value');
  return median;
}
