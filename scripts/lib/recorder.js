const fs = require('node:fs');
const path = require('node:path');
const { appModule } = require('./appModules');

const { decodedKey } = appModule('api/portalService');
const { parseDocument } = appModule('api/replyDocument');
const { sourceFor } = appModule('api/sources');

/** Matches a key with each character plain, or percent-encoded any number of times. */
const patternOf = (key) => {
  const characters = Array.from(decodedKey(key), (character) => {
    const hex = character.charCodeAt(0).toString(16);
    const spellings = [`\\u${hex.padStart(4, '0')}`, `%(?:25)*${hex}`, `&#x0*${hex};`];
    spellings.push(`&#0*${character.charCodeAt(0)};`);
    // A server that reads a query as a form turns "+" into a space.
    if (character === '+') spellings.push(' ', '%20');
    return `(?:${spellings.join('|')})`;
  });
  return new RegExp(characters.join(''), 'gi');
};

/** Returns a function that takes these keys out of a text. */
const keyScrubber = (keys) => {
  const patterns = keys.filter(Boolean).map(patternOf);
  return (text) => patterns.reduce((rest, pattern) => rest.replace(pattern, '[key]'), text);
};

// The stand-in finds a region's rows by its code, and an operator's by the code and its name.
const stemOf = ({ sourceKey, area, providers }) => {
  const { needsSourceCode, needsSourceName } = sourceFor(sourceKey);
  const operator = needsSourceCode && needsSourceName ? `-${providers[0].sourceName}` : '';
  return `${area.sourceCode ?? area.id}${operator}`.replace(/[\\/]/g, '_');
};

/** Returns a function that saves a feed's pages in the layout that `npm start -- --data` serves. */
const createRecorder = (folder, scrub) => {
  // Pages left from an earlier run would be served as part of this one.
  if (fs.existsSync(folder) && fs.readdirSync(folder).length > 0) {
    throw new Error(`${folder} is not empty. Record into a new folder.`);
  }
  return (feed, texts) => {
    const sourceFolder = path.join(folder, feed.sourceKey);
    fs.mkdirSync(sourceFolder, { recursive: true });
    texts.forEach((text, index) => {
      // Parsing first undoes JSON's and XML's own escapes, and makes a reply in XML readable too.
      const json = scrub(JSON.stringify(parseDocument(text)));
      fs.writeFileSync(path.join(sourceFolder, `${stemOf(feed)}-page-${index + 1}.json`), json);
    });
  };
};

module.exports = { createRecorder, keyScrubber };
