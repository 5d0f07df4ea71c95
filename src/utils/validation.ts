import type { z } from 'zod';

import { UserError } from '@/models/userError';

/** Parses `input`, or throws a `UserError` with the schema's messages. */
export function parseUserInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = new Set(result.error.issues.map((issue) => issue.message));
  throw new UserError([...messages].join(' '), { cause: result.error });
}
