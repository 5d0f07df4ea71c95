import {
  HEALTH_KINDS,
  type HealthAccess,
  type HealthKind,
  type SourceSample,
  type SourceWorkout,
} from '@/models/health';
import type { HealthReadFailure, SyncKind } from '@/models/healthSync';
import { HealthReadError, type HealthSource } from '@/platform/health/healthSource';

interface FakeHealthOptions {
  samples: SourceSample[];
  workouts: SourceWorkout[];
  access: HealthAccess;
  /** The latency of each read. */
  delayMs: number;
  failures: Partial<Record<SyncKind, HealthReadFailure>>;
}

export interface FakeHealthSource extends HealthSource {
  /** Mutable; a change applies to the next call. */
  readonly state: FakeHealthOptions & { settingsOpenCount: number };
}

function isReadable(access: HealthAccess, kind: HealthKind): boolean {
  // As on iOS, `unknown` never rejects: a denied read looks like an empty store.
  if (access.status === 'unknown') return true;
  return access.status === 'granted' && access.kinds.includes(kind);
}

/** Creates an in-memory `HealthSource`, by default empty and with every kind granted. */
export function createFakeHealthSource(options: Partial<FakeHealthOptions> = {}): FakeHealthSource {
  const state: FakeHealthSource['state'] = {
    samples: options.samples ?? [],
    workouts: options.workouts ?? [],
    access: options.access ?? { status: 'granted', kinds: [...HEALTH_KINDS] },
    delayMs: options.delayMs ?? 0,
    failures: options.failures ?? {},
    settingsOpenCount: 0,
  };

  async function simulateRead(kind: SyncKind): Promise<void> {
    if (state.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, state.delayMs));
    const failure = isReadable(state.access, kind) ? state.failures[kind] : 'permission';
    if (failure) throw new HealthReadError(failure, `Reading ${kind} failed: ${failure}`);
  }

  return {
    displayName: 'Health',
    state,
    getAccess: async () => state.access,
    requestAccess: async () => state.access,

    async readSamples(kind, from, to) {
      await simulateRead(kind);
      return state.samples
        .filter((sample) => sample.kind === kind && sample.start >= from && sample.start < to)
        .map((sample) => ({ ...sample }));
    },

    async readWorkouts(from, to) {
      await simulateRead('workout');
      return state.workouts
        .filter((workout) => workout.start >= from && workout.start < to)
        .map((workout) => ({
          ...workout,
          avgHr: isReadable(state.access, 'hr') ? workout.avgHr : null,
          energyKcal: isReadable(state.access, 'energy') ? workout.energyKcal : null,
        }));
    },

    async openSettings() {
      state.settingsOpenCount += 1;
    },
  };
}
