import * as z from 'zod/mini';
import { POINT_FIELDS } from './mobilityPoint';

const MOST_RECENT = 8;

/** `places` are the last picked in Find, newest first: each is `{ cityId }` or `{ point }`. */
export const NO_RECENT_PLACES = { places: [] };

const pointSchema = z.object(POINT_FIELDS);

export const RECENT_FIELDS = {
  places: z.array(z.union([z.object({ cityId: z.string() }), z.object({ point: pointSchema })])),
};

/** A point as it is remembered. Its count would soon be untrue, so that comes from its feed. */
export const recentPoint = (point) => ({
  point: pointSchema.parse({ ...point, availableCount: null }),
});

const idOf = ({ cityId, point }) => cityId ?? point.id;

export const withPlace = (places, place) =>
  [place, ...places.filter((other) => idOf(other) !== idOf(place))].slice(0, MOST_RECENT);
