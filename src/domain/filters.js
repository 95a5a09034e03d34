import * as z from 'zod/mini';
import { DEFAULT_MINIMUMS } from './mobilityPoint';

export const MINIMUM_CHOICES = { bike: [1, 2, 4], scooter: [10, 30, 50, 70] };

/** The bike minimum of a rider who is returning one: every station will do. It is never stored. */
export const RETURNING = 0;
export const RETURNING_LASTS_MS = 2 * 60 * 60 * 1000;

/** The rider's filters. Operators are listed while off, so that a new one shows. */
export const DEFAULT_FILTERS = { offOperators: [], minimums: DEFAULT_MINIMUMS };

export const FILTER_FIELDS = {
  offOperators: z.array(z.string()),
  minimums: z.object({
    bike: z.literal(MINIMUM_CHOICES.bike),
    scooter: z.literal(MINIMUM_CHOICES.scooter),
  }),
};

export const isOperatorOn = ({ offOperators }, providerId) => !offOperators.includes(providerId);

/** Whether any of a feed's operators is on. */
export const isWanted = ({ providers }, filters) =>
  providers.some(({ id }) => isOperatorOn(filters, id));

/**
 * The one place where filters meet points. A batch is `{ key, kind, points, minimum }`: a feed's
 * points at any distance, less those that the rider never wants to see, and the `minimum` under
 * which one shows as unusable. Ranking, cards, offers and a city's landing all start from batches.
 */
export const toBatches = (feeds, filters) =>
  feeds.map(({ key, kind, points }) => ({
    key,
    kind,
    points:
      filters.offOperators.length > 0
        ? points.filter(({ providerId }) => isOperatorOn(filters, providerId))
        : points,
    minimum: filters.minimums[kind],
  }));

/** What is set for a kind, given its operators in reach. Each is null while at its default. */
export const setFiltersOf = (kind, operators, filters) => {
  const on = operators.filter(({ id }) => isOperatorOn(filters, id));
  const minimum = filters.minimums[kind];
  return {
    minimum: minimum === DEFAULT_MINIMUMS[kind] ? null : minimum,
    onlyOperators: on.length < operators.length ? on : null,
  };
};
