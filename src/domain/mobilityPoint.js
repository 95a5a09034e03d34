import * as z from 'zod/mini';
import { KINDS } from './kinds';
import { isInKorea } from './korea';

/** The spec's least number of bikes, and least battery, for a point to be usable. */
export const DEFAULT_MINIMUMS = { bike: 1, scooter: 10 };

export const MAX_TEXT_LENGTH = 300;

const text = z.string().check(z.minLength(1), z.maxLength(MAX_TEXT_LENGTH));
const count = z.int().check(z.gte(0));

/** The fields of a MobilityPoint, as a source gives it and as it is saved. */
export const POINT_FIELDS = {
  id: text,
  providerId: text,
  kind: z.enum(KINDS),
  lat: z.number(),
  lng: z.number(),
  name: z.nullable(text),
  availableCount: z.nullable(count),
  dockCount: z.nullable(count),
  batteryPct: z.nullable(z.number().check(z.gte(0), z.lte(100))),
  address: z.nullable(text),
  updatedAt: z.iso.datetime({ offset: true }),
  // Points saved by an earlier release lack any field added since, so these are optional.
  frozen: z.optional(z.literal(true)),
  // The number on a station's sign.
  signNumber: z.optional(text),
};

// Compiled, because without a JIT the plain schema costs fifteen times the JSON parse.
// Where an engine cannot compile it, zod keeps the plain one.
const pointSchema = z.compile(z.object(POINT_FIELDS).check(z.refine(isInKorea)));

export const isValidPoint = (candidate) => z.validate(pointSchema, candidate);

/** With a minimum of no bikes, as when returning one, a station will do whatever its count. */
export const isUsable = (point, minimum = DEFAULT_MINIMUMS[point.kind]) => {
  if (point.frozen) return false;
  if (point.kind === 'bike') return (point.availableCount ?? 0) >= minimum;
  if (point.kind === 'scooter') return point.batteryPct >= minimum;
  return true;
};
