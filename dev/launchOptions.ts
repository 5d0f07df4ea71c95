import { Platform } from 'react-native';
import { z } from 'zod';

import { FIXTURE_NAMES } from './fixtures';

const launchOptionsSchema = z.object({
  fixture: z.enum(FIXTURE_NAMES).default('established'),
  /** An ISO date-time that fixes the clock; without an offset it is local. */
  now: z.iso.datetime({ local: true, offset: true }).optional(),
});

/** Reads the query string in a browser, and `EXPO_PUBLIC_` variables on a phone. */
export function readLaunchOptions(): z.infer<typeof launchOptionsSchema> {
  if (Platform.OS !== 'web') {
    return launchOptionsSchema.parse({
      fixture: process.env.EXPO_PUBLIC_FIXTURE,
      now: process.env.EXPO_PUBLIC_NOW,
    });
  }
  // URLSearchParams would decode the plus sign of an offset as a space.
  return launchOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search.replaceAll('+', '%2B'))),
  );
}
