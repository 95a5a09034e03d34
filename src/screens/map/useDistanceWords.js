import { useSelectParts } from '../../state/hooks';
import { selectQuery } from '../../state/selectors/query';
import { distanceWords } from './distanceWords';

/** `distanceWords` from the fix that `selectFrom` gives. A fix that changes no word renders nothing. */
export const useDistanceWords = (point, selectFrom, station) =>
  useSelectParts((state) =>
    distanceWords(
      point,
      selectFrom(state),
      station ?? selectQuery(state).centre,
      station && 'station',
    ),
  );
