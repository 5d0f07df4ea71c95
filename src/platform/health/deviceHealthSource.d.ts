import type { HealthSource } from './healthSource';

/** Metro resolves this module to its `.ios.ts` or `.android.ts` implementation. */
export function createDeviceHealthSource(): HealthSource;
