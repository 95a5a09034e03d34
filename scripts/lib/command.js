const fs = require('node:fs');
const path = require('node:path');

/** Runs a script's work. A failure prints its message alone and sets the exit code. */
const runCommand = (work) =>
  Promise.resolve()
    .then(work)
    .catch((error) => {
      console.error(error.message);
      process.exit(1);
    });

/** npm runs scripts from the package's folder, but a typed path is from where the user stood. */
const typedPath = (typed) => path.resolve(process.env.INIT_CWD ?? '.', typed);

const readTextFile = (file) => new TextDecoder().decode(fs.readFileSync(file));

module.exports = { readTextFile, runCommand, typedPath };
