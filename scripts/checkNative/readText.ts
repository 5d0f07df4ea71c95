import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readText(directory: string, file: string): string {
  return readFileSync(path.join(directory, file), 'utf8');
}
