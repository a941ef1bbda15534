import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The path of a copy that lasts until the process ends. A phone's latest saves are in the log. */
export function copyDatabase(path: string): string {
  const folder = mkdtempSync(join(tmpdir(), 'stockbook-replay-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const copy = join(folder, 'phone.db');
  // Copying the file would copy a read-only mode too.
  writeFileSync(copy, readFileSync(path));
  if (existsSync(`${path}-wal`)) writeFileSync(`${copy}-wal`, readFileSync(`${path}-wal`));
  return copy;
}
