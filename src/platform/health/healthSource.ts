import type { HealthAccess, SignalKind, SourceSample, SourceWorkout } from '@/models/health';
import type { HealthReadFailure } from '@/models/healthSync';

/** Read-only access to the phone's health store. `from` and `to` are epoch milliseconds. */
export interface HealthSource {
  /** The store's name as users know it, such as "Apple Health". */
  readonly displayName: string;
  /** Returns the current access without a prompt. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Resolves with every sample that starts in the range, or rejects; never a partial result. */
  readSamples(kind: SignalKind, from: number, to: number): Promise<SourceSample[]>;
  /** Resolves with every workout that starts in the range, with heart rate and energy if readable. */
  readWorkouts(from: number, to: number): Promise<SourceWorkout[]>;
  /** Opens the system screen where the user changes access, or installs or updates the store. */
  openSettings(): Promise<void>;
}

export class HealthReadError extends Error {
  constructor(
    readonly failure: HealthReadFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HealthReadError';
  }
}
