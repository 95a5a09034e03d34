// Runs an Expo development command, with the stand-in beside it when no keys are set. Every flag
// but `--data` and `--config` is Expo's.
const os = require('node:os');
const { listen, mount } = require('../stand-in/server');
const { runCommand } = require('./lib/command');
const { runExpo } = require('./lib/expoCli');
const { splitSampleArgs } = require('./lib/sampleArgs');
const { chooseSampleData } = require('./lib/sampleData');

const STAND_IN_PORT = 8090;
const COMMANDS = { android: ['run:android'], ios: ['run:ios'], web: ['start', '--web'] };

// A phone or an emulator reaches this machine as it reaches Metro: over the local network.
const localNetworkAddress = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

runCommand(async () => {
  const [platform, ...args] = process.argv.slice(2);
  const { own, others } = splitSampleArgs(args);
  const sample = chooseSampleData(own);
  const notFound = (_, response) => response.writeHead(404).end();
  const server =
    sample &&
    (await listen(mount(sample.prefix, sample.standIn.handle, notFound), {
      port: STAND_IN_PORT,
      host: platform === 'web' ? undefined : localNetworkAddress(),
    }));
  await runExpo([...COMMANDS[platform], ...others], { env: sample?.envFor(server.url) });
  await server?.close();
});
