import { isValidPoint } from '../domain/mobilityPoint';
import { toCode } from './fieldValues';

// The field that says whether a point can be rented. Garages have none.
const FIGURES = { bike: 'availableCount', scooter: 'batteryPct' };

const hasEveryField = (row, fields) => {
  for (let index = 0; index < fields.length; index += 1) {
    if (row?.[fields[index]] === undefined) return false;
  }
  return true;
};

/** The services' guides and their replies disagree on letter case, so any case is taken. */
export const respell = (row, fields, missingFields) => {
  const values = new Map(
    Object.entries(row ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const respelt = {};
  for (const field of fields) {
    respelt[field] = values.get(field.toLowerCase());
    if (respelt[field] === undefined) missingFields?.add(field);
  }
  return respelt;
};

/**
 * What became of a feed's rows. `unlisted` counts those of `otherOperators`, the codes that no
 * provider has. `withoutFigure` counts valid rows with no count or battery, and `missingFields`
 * names the fields that some row lacked.
 */
export const emptyTally = () => ({
  rows: 0,
  invalid: 0,
  withoutFigure: 0,
  closed: 0,
  unlisted: 0,
  repeated: 0,
  otherOperators: new Set(),
  missingFields: new Set(),
});

/** Turns one page's rows into valid MobilityPoints, and counts the rest in `tally`. */
export const rowsToPoints = (rows, { source, feed, updatedAt, tally }) => {
  const { fields, kind, readRow, isClosed } = source;
  const providerByCode = new Map(feed.providers.map((each) => [toCode(each.sourceName), each]));
  const figure = FIGURES[kind];
  const points = [];
  let valid = 0;
  let invalid = 0;

  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index];
    const read = readRow(
      hasEveryField(row, fields) ? row : respell(row, fields, tally.missingFields),
    );
    // Only a source that mixes operators in one reply names them in its rows.
    const provider = read.sourceName ? providerByCode.get(read.sourceName) : feed.providers[0];
    if (!provider) {
      tally.otherOperators.add(read.sourceName);
      continue;
    }

    const point = {
      id: read.sourceId && `${provider.id}:${read.sourceId}`,
      providerId: provider.id,
      kind,
      lat: read.lat,
      lng: read.lng,
      name: read.name ?? null,
      availableCount: read.availableCount ?? null,
      dockCount: read.dockCount ?? null,
      batteryPct: read.batteryPct ?? null,
      address: read.address ?? null,
      updatedAt,
      signNumber: read.signNumber,
    };
    if (read.sourceName === null || !isValidPoint(point)) {
      invalid += 1;
    } else {
      valid += 1;
      if (figure && point[figure] === null) tally.withoutFigure += 1;
      if (!isClosed?.(point)) points.push(point);
    }
  }

  tally.rows += rows.length;
  tally.invalid += invalid;
  tally.closed += valid - points.length;
  tally.unlisted += rows.length - invalid - valid;
  return points;
};
