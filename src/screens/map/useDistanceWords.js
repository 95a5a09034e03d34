import { useShallow } from 'zustand/react/shallow';
import { useFrom } from '../../state/AppStateProvider';
import { distanceWords } from './distanceWords';

/** `distanceWords` for a walking rider. A fix that changes no word renders nothing. */
export const useDistanceWords = (point, station) => {
  const centre = useFrom('result', ({ query }) => query.centre);
  const wordsOf = ({ from }) => distanceWords(point, from, station ?? centre, station && 'station');
  return useFrom('guide', useShallow(wordsOf));
};
