import { z } from 'zod';

/** Both ends are inclusive. */
export interface Limits {
  min: number;
  max: number;
}

export function createIntegerSchema(label: string, { min, max }: Limits, unit = ''): z.ZodInt {
  const message = `${label} must be a whole number from ${min} to ${max}${unit}.`;
  return z.int(message).min(min, message).max(max, message);
}
