// What the search does not show, and why.
import { isOperatorOn, toBatches } from '../../domain/filters';
import { emptinessOf, kindsHiddenByFilters, leftOutOperators } from '../../domain/gaps';
import { rankPoints } from '../../domain/ranking';
import { derive, deriveFlat, deriveItems } from './derive';
import { selectFeedsInReach, selectFilters, selectOperatorsOn, selectQuery } from './query';
import { selectResult } from './result';

const NO_POINTS = [];

const selectFeedsWithOffOperators = deriveItems(
  [selectFeedsInReach, selectFilters],
  (feeds, filters) =>
    feeds
      .filter(({ providers }) => providers.some(({ id }) => !isOperatorOn(filters, id)))
      .map(({ key, kind, points = NO_POINTS }) => ({ key, kind, points })),
);

/** The points in the ring of operators that are off, as far as they are loaded. */
export const selectOffPoints = derive(
  [selectFeedsWithOffOperators, selectOperatorsOn, selectQuery],
  (feeds, operatorsOn, query) => {
    const theOthers = { ...query.filters, offOperators: operatorsOn.map(({ id }) => id) };
    return rankPoints(toBatches(feeds, theOthers), query);
  },
);

export const selectAllLeftOut = deriveFlat([selectFeedsInReach], leftOutOperators);

/** The operators that are on, and that the public data leaves out here. */
export const selectLeftOut = deriveFlat([selectAllLeftOut, selectFilters], (operators, filters) =>
  operators.filter(({ id }) => isOperatorOn(filters, id)),
);

const selectHiddenKinds = deriveFlat(
  [selectResult, selectOffPoints, selectFeedsInReach],
  kindsHiddenByFilters,
);

export const selectEmptiness = deriveFlat(
  [selectResult, selectHiddenKinds, selectLeftOut],
  emptinessOf,
);
