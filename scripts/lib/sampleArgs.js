const { parseArgs } = require('node:util');

const OPTIONS = { data: { type: 'string' }, config: { type: 'string' } };

/** Reads `--data DIR` and `--config FILE`, and refuses anything else. */
const readSampleArgs = (args) => parseArgs({ args, options: OPTIONS }).values;

/** Parts a command line into those two flags and the rest, each in its order. */
const splitSampleArgs = (args) => {
  const { tokens } = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  const ownIndexes = tokens
    .filter(({ name }) => Object.hasOwn(OPTIONS, name))
    .flatMap(({ index, inlineValue }) => (inlineValue ? [index] : [index, index + 1]));
  return {
    own: args.filter((_, index) => ownIndexes.includes(index)),
    others: args.filter((_, index) => !ownIndexes.includes(index)),
  };
};

module.exports = { readSampleArgs, splitSampleArgs };
