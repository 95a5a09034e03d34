const { splitSampleArgs } = require('../../scripts/lib/sampleArgs');
const { runScript } = require('./scriptRunner');

// With a key no stand-in is served, and `--help` makes Expo do nothing else.
test.each([
  ['ios', 'expo run:ios'],
  ['android', 'expo run:android'],
])("`npm run %s` hands Expo's flags to Expo", async (platform, usage) => {
  const args = [platform, '--device', 'My phone', '--help'];
  expect(await runScript('develop.js', args, { SEOUL_API_KEY: 'placeholder' })).toEqual({
    code: 0,
    output: expect.stringContaining(usage),
  });
});

test.each([
  [['--device'], [], ['--device']],
  [
    ['--device', '--data', 'd', '-p', '9'],
    ['--data', 'd'],
    ['--device', '-p', '9'],
  ],
  [['--config=c', '--configuration', 'Release'], ['--config=c'], ['--configuration', 'Release']],
  [['-d', 'data', '--data'], ['--data'], ['-d', 'data']],
])('of %j, the stand-in takes %j and Expo %j', (args, own, others) => {
  expect(splitSampleArgs(args)).toEqual({ own, others });
});
