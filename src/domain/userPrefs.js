import * as z from 'zod/mini';
import { KINDS } from './kinds';

export const RADIUS_CHOICES_M = [500, 1000, 2000];

export const DEFAULT_PREFS = {
  enabledKinds: KINDS,
  radiusM: 1000,
  analyticsOptOut: false,
  lastCentre: null,
  locationAsked: false,
};

const degrees = (limit) => z.number().check(z.gte(-limit), z.lte(limit));

export const PREFS_FIELDS = {
  enabledKinds: z.array(z.enum(KINDS)).check(z.minLength(1)),
  radiusM: z.literal(RADIUS_CHOICES_M),
  analyticsOptOut: z.boolean(),
  lastCentre: z.object({ lat: degrees(90), lng: degrees(180) }),
  locationAsked: z.boolean(),
};
