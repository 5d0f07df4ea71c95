import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import { createNodeContext, type NodeContext } from '@dev/node/nodeContext';

/** Resolves a path argument against the directory in which `npm run` was called. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Returns the file that a path argument names, as the document picker would. */
export function openFileArgument(argument: string): PickedFile {
  const filePath = resolveArgumentPath(argument);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new UserError(`No such file: ${filePath}`);
  if (stats.isDirectory()) throw new UserError(`Expected a file, not a directory: ${filePath}`);
  return {
    name: filePath,
    sizeBytes: stats.size,
    readText: async () => new TextDecoder().decode(await readFile(filePath)),
  };
}

/** Runs `task` on a temporary file-backed database and deletes it afterwards. */
export async function withTemporaryContext<Result>(
  now: number,
  task: (context: NodeContext) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tonus-'));
  const context = await createNodeContext(now, path.join(directory, 'tonus.db'));
  try {
    return await task(context);
  } finally {
    await context.connection.closeAsync();
    rmSync(directory, { recursive: true });
  }
}

/** Prints the result of `main` as JSON, or a refusal's message to standard error with exit code 1. */
export function runJsonCommand(main: () => Promise<unknown>): void {
  main().then(
    (result) => console.log(JSON.stringify(result, null, 2)),
    (error: unknown) => {
      console.error(error instanceof UserError ? error.message : error);
      process.exitCode = 1;
    },
  );
}
