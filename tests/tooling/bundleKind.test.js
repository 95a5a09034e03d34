const { execFileSync } = require('node:child_process');
const { ROOT } = require('../../scripts/lib/expoCli');
const { CLEAN_ENV } = require('./scriptRunner');

// Expo's experimental switches, such as tree shaking, would ship a kind of bundle that no test runs.
test("Metro's config turns on none of Expo's switches", () => {
  const listSwitches = `
    require('./metro.config');
    JSON.stringify(Object.keys(process.env).filter((name) => name.startsWith('EXPO_UNSTABLE')))`;
  const output = execFileSync(process.execPath, ['-p', listSwitches], {
    cwd: ROOT,
    env: CLEAN_ENV,
  });
  expect(JSON.parse(output)).toEqual([]);
});
