import fs from 'node:fs';
import { loadRecordings } from '../../stand-in/recordings';

export const RECORDINGS_DIR = process.env.RECORDINGS_DIR;

export const recordings = () => loadRecordings(RECORDINGS_DIR);

const present = Boolean(RECORDINGS_DIR) && fs.existsSync(RECORDINGS_DIR);

/** `describe`, for tests that need the recorded replies. Those are not ours to commit. */
export const describeWithRecordings = (title, tests) => {
  if (present) return describe(title, tests);
  process.stderr.write(`Skipped "${title}": set RECORDINGS_DIR to a folder of recordings.\n`);
  return describe.skip(title, tests);
};
