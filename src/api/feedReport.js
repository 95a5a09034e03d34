// How a fetch is told in the log and in the live check.
import { quoted } from '../utils/log';
import { SourceFault } from './sourceFault';

const NAMED_OPERATORS = 5;

/** A garage cell is left unnamed, because it says roughly where the rider is. */
export const nameFeed = ({ sourceKey, kind, area, providers }) =>
  kind === 'car' ? sourceKey : `${sourceKey} ${area.id} ${providers[0].id}`;

export const summariseFeed = ({ points, tally }) => {
  const operators = Array.from(tally.otherOperators).slice(0, NAMED_OPERATORS).map(quoted);
  return [
    `${tally.rows} rows read`,
    `${points.length} kept`,
    `${tally.invalid} dropped as invalid`,
    tally.withoutFigure > 0 && `${tally.withoutFigure} with no count or battery`,
    tally.closed > 0 && `${tally.closed} closed`,
    tally.unlisted > 0 &&
      `${tally.unlisted} of operators not in the config (${operators.join(' ')})`,
    tally.repeated > 0 && `${tally.repeated} repeated`,
    tally.missingFields.size > 0 && `fields missing: ${Array.from(tally.missingFields).join(' ')}`,
    points[0]?.frozen && `frozen since ${points[0].updatedAt}`,
  ]
    .filter(Boolean)
    .join(', ');
};

export const explainFailure = (error, { keySetting }) =>
  error instanceof SourceFault ? error.explain(keySetting) : `unexpected ${quoted(error.message)}.`;
