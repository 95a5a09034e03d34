const fs = require('node:fs');
const path = require('node:path');
const { SOURCES } = require('./sources');

const rowsOf = (reply) => {
  if (Array.isArray(reply)) return reply;
  const body = reply.response?.body ?? reply.body;
  const seoulList = Object.values(reply).find((value) => value?.row);
  return [seoulList?.row || body?.items?.item || body?.item || []].flat();
};

/** Each JSON file of a source's folder, in page order, as `[its name less the page, its rows]`. */
const readFolder = (folder) => {
  if (!fs.existsSync(folder)) return [];
  return fs
    .readdirSync(folder)
    .filter((file) => file.endsWith('.json') && file !== 'providers.json')
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .map((file) => {
      const where = path.join(folder, file);
      try {
        const reply = JSON.parse(new TextDecoder().decode(fs.readFileSync(where)));
        return [file.replace(/(-page-\d+)?\.json$/, ''), rowsOf(reply)];
      } catch (error) {
        throw new Error(`${where} is not a recording: ${error.message}`);
      }
    });
};

const allRows = (files) => files.flatMap(([, rows]) => rows);

const rowsByName = (files) =>
  Object.fromEntries(
    files.map(([name]) => [name, allRows(files.filter(([other]) => other === name))]),
  );

/** A dataset from a folder of whole replies or bare arrays of rows. */
const loadRecordings = (folder) => {
  const recorded = SOURCES.map((source) => ({
    ...source,
    files: readFolder(path.join(folder, source.key)),
  }));
  if (recorded.every(({ files }) => files.length === 0)) {
    throw new Error(`${folder} holds no recordings. See docs/stand-in.md for the layout.`);
  }
  return Object.fromEntries(
    recorded.map(({ field, hasNamedLists, files }) => [
      field,
      hasNamedLists ? rowsByName(files) : allRows(files),
    ]),
  );
};

module.exports = { loadRecordings };
