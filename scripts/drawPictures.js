// Photographs the browser build, for the README and for the stores.
const { runCommand } = require('./lib/command');
const { drawReadmePicture } = require('./pictures/readmePicture');
const { SCENES } = require('./pictures/scenes');
const { drawStoreScreenshots } = require('./pictures/storeScreenshots');

runCommand(async () => {
  await drawReadmePicture(SCENES);
  await drawStoreScreenshots(SCENES);
});
