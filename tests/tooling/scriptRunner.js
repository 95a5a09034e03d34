const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { ROOT } = require('../../scripts/lib/expoCli');

/** None of the developer's settings, so that no test can reach a real service. */
const CLEAN_ENV = { PATH: process.env.PATH, HOME: os.homedir(), EXPO_NO_DOTENV: '1' };

const runScript = (name, args, env, cwd = ROOT) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [path.join(ROOT, 'scripts', name), ...args],
      { cwd, env: { ...CLEAN_ENV, ...env } },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** A folder that is removed after the test file's last test. */
const scratchFolder = () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'shared-vehicle-map-'));
  afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
};

module.exports = { CLEAN_ENV, runScript, scratchFolder };
