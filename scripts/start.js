#!/usr/bin/env node
// Builds the browser app and serves it, with the stand-in beside it when no keys are set.
const fs = require('node:fs');
const path = require('node:path');
const sirv = require('sirv');
const { listen, mount } = require('../stand-in/server');
const { runCommand } = require('./lib/command');
const { ROOT } = require('./lib/expoCli');
const { chooseSampleData } = require('./lib/sampleData');
const { exportWeb } = require('./lib/webBuild');

const DEFAULT_PORT = '8081';

const readPort = () => {
  const port = process.env.PORT?.trim() || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || port > 65535) throw new Error('PORT must be a number up to 65535.');
  return Number(port);
};

runCommand(async () => {
  const sample = chooseSampleData(process.argv.slice(2));
  const port = readPort();

  // The port is taken first, so that a busy one fails at once. Requests wait for the build.
  let built;
  const site = new Promise((resolve) => (built = resolve));
  const serveApp = async (request, response) => (await site)(request, response);
  const handle = sample ? mount(sample.prefix, sample.standIn.handle, serveApp) : serveApp;
  const { url } = await listen(handle, { port }).catch((error) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT.`) : error;
  });

  console.log('Building the app. The first time takes about a minute.');
  const folder = path.join(ROOT, '.expo', `web-${new URL(url).port}`);
  process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => process.exit()));
  await exportWeb(folder, { env: sample?.envFor(''), quiet: true });
  built(sirv(folder, { etag: true, maxAge: 0 }));

  console.log(`Shared Vehicle Map, on ${sample?.description ?? 'your keys'}: ${url}`);
  if (sample) console.log(`The stand-in is under ${sample.prefix}/.`);
});
