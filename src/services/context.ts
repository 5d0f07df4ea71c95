import type { Database } from '@/database/database';
import type { FileAccess } from '@/platform/fileAccess';
import type { HealthSource } from '@/platform/health/healthSource';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** Everything outside the process that a service can reach. */
export interface ServiceContext {
  database: Database;
  storage: KeyValueStorage;
  healthSource: HealthSource;
  files: FileAccess;
  appVersion: string;
  /** Returns epoch milliseconds. */
  getNow(): number;
  createId(): string;
  /** Returns the SHA-256 of the UTF-8 bytes of `text`, as lowercase hexadecimal. */
  hashText(text: string): Promise<string>;
}
