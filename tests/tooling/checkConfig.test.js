const fs = require('node:fs');
const path = require('node:path');
const builtIn = require('../../config/regions.json');
const { locateJsonFault } = require('../../scripts/lib/jsonFault');
const { runScript, scratchFolder } = require('./scriptRunner');

const folder = scratchFolder();
const clean = JSON.stringify(builtIn, null, 2);

const check = (content) => {
  fs.writeFileSync(path.join(folder, 'regions.json'), content);
  return runScript('checkConfig.js', ['regions.json'], { INIT_CWD: folder });
};

test('the built-in config is valid, also with a BOM and CRLF', async () => {
  const outcome = await check(clean);
  expect(outcome).toEqual({ code: 0, output: expect.stringContaining('Valid') });
  expect(await check(`\uFEFF${clean.replaceAll('\n', '\r\n')}`)).toEqual(outcome);
});

test('each bad field is named with its entry', async () => {
  const config = JSON.parse(clean);
  config.regions[1].centre = { lat: 129.21, lng: 35.29 };
  config.providers[1].frozenfeed = {};
  config.providers[2].regions.push('seoul', 'sejong-scooter');
  config.providers[0].deepLinkScheme = 'tel:114';
  const { code, output } = await check(JSON.stringify(config));
  expect(code).toBe(1);
  expect(output).toContain('regions[1] "gijang" centre');
  expect(output).toContain('providers[0] "seoulbike" deepLinkScheme');
  expect(output).toContain('"frozenfeed": must be spelt frozenFeed');
  expect(output).toContain('in "seoul" it would double the rides of "seoulbike"');
  expect(output).toContain('"sejong-scooter" is a scooter region');
});

test.each([
  ['bad JSON', '\uFEFF{\r\n  "regions": [1,]\r\n}', 'line 2, column 17'],
  ['another encoding', Buffer.from(`\uFEFF${clean}`, 'utf16le'), 'saved as UTF-8'],
  ['too many bytes', JSON.stringify({ ...builtIn, note: '가'.repeat(100000) }), 'over 256 KB'],
  ['an outdated version', JSON.stringify({ ...builtIn, version: 0 }), 'the app ignores it'],
])('a file with %s is refused', async (_, content, message) => {
  expect(await check(content)).toEqual({ code: 1, output: expect.stringContaining(message) });
});

test.each([
  [[], 'Usage'],
  [['absent.json'], 'no such file'],
])('the arguments %j get a message', async (args, message) => {
  const outcome = await runScript('checkConfig.js', args);
  expect(outcome).toEqual({ code: 1, output: expect.stringContaining(message) });
});

test.each([
  ['{"a": 1,\n}', 2, 1, '}'],
  ['{"a": 1\n "b": 2}', 2, 2, '"'],
  ['{"a": True}', 1, 7, 'T'],
  ['{"a": “b”}', 1, 7, '“'],
  ['{"a": "b\n}', 1, 9, '\n'],
  ['{"a": "\\u00e9", "b": -1.5e3, "c": null,]', 1, 40, ']'],
  ['{}\n}', 2, 1, '}'],
  ['{"a": [', 1, 8, undefined],
  ['', 1, 1, undefined],
])('the fault in %j is at %i:%i', (text, line, column, character) => {
  expect(locateJsonFault(text)).toEqual({ line, column, character });
});
