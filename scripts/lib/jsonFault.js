/** Whether more text could still turn this into JSON. */
const isOnlyUnfinished = (text) => {
  try {
    JSON.parse(text);
    return true;
  } catch ({ message }) {
    const position = / JSON at position (\d+)/.exec(message)?.[1];
    return message.startsWith('Unexpected end') || Number(position) >= text.length;
  }
};

/**
 * Where text stops being JSON, counted from 1, with the character there, if any. Node names no
 * position for some faults, a list's trailing comma among them, so it is found by bisection.
 */
const locateJsonFault = (text) => {
  let good = 0;
  let bad = text.length + 1;
  while (bad - good > 1) {
    const middle = Math.floor((good + bad) / 2);
    if (isOnlyUnfinished(text.slice(0, middle))) good = middle;
    else bad = middle;
  }
  const lines = text.slice(0, good).split(/\r\n|\r|\n/);
  return { line: lines.length, column: lines.at(-1).length + 1, character: text[good] };
};

module.exports = { locateJsonFault };
