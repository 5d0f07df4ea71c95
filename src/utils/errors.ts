import { UserError } from '@/models/userError';

/** Returns a `UserError`'s own message, or `summary` followed by the cause of any other error. */
export function describeError(error: unknown, summary: string): string {
  if (error instanceof UserError) return error.message;
  const cause = error instanceof Error ? error.message : String(error);
  return `${summary} (${cause.split('\n')[0]})`;
}
