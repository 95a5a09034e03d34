import { garages } from './garages';
import { regionalBikes } from './regionalBikes';
import { scooters } from './scooters';
import { seoulBikes } from './seoulBikes';

/**
 * A Source is one dataset on a Service:
 * - `key` is the config's `sourceKey`, `kind` the kind of its points, and `service` its host.
 * - `needsSourceCode` and `needsSourceName` say that a region or a provider must give that field.
 * - `endpoint(feed)` gives the `{ path, params }` to ask.
 * - `readRow(row)` gives `{ sourceId, lat, lng }` and any other fields of a MobilityPoint, from the
 *   row's `fields`. Where one reply mixes operators it adds `sourceName`, read with `toCode`.
 * - Optionally, `isClosed(point)` leaves a point out, and `openingPages` pages are asked at once.
 */
export const SOURCES = [seoulBikes, regionalBikes, scooters, garages];

export const sourceFor = (sourceKey) => SOURCES.find(({ key }) => key === sourceKey);
