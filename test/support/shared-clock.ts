import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A clock that can be put forward, for every process that is given the same file. */
export function sharedClock(file: string) {
  const aheadMs = () => Number(readFileSync(file, { encoding: 'utf8', flag: 'a+' }));
  return {
    file,
    now: () => Date.now() + aheadMs(),
    pass(ms: number) {
      writeFileSync(`${file}.next`, String(aheadMs() + ms));
      renameSync(`${file}.next`, file);
    },
  };
}
