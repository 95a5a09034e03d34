const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const ROOT = path.join(__dirname, '..', '..');

// Nothing here needs Expo's servers.
const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

// The caller has already read `.env`.
const SETTINGS_ARE_FINAL = { EXPO_NO_DOTENV: '1' };

/** Runs Expo's command line. With `quiet`, its output shows only if it fails. */
const runExpo = async (args, { env = process.env, cwd = ROOT, quiet = false } = {}) => {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...EXPO_ENV, ...env, ...SETTINGS_ARE_FINAL },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  let output = '';
  [child.stdout, child.stderr].forEach((stream) => stream?.on('data', (text) => (output += text)));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}\nexpo ${args[0]} failed.`.trim());
};

const exportApp = (platforms, folder, options) =>
  runExpo(
    ['export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder],
    options,
  );

module.exports = { ROOT, exportApp, runExpo };
