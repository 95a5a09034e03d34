import { coverMap } from '../../../state/acts/steering';
import { useAct } from '../../../state/hooks';

/** Returns an `onLayout` that tells the map how much of one edge is under controls. */
export const useCover = (edge) => {
  const act = useAct();
  // What is hidden, as under a sheet or a browser's covering screen, has no size.
  return ({ nativeEvent: { layout } }) => layout.height > 0 && act(coverMap, edge, layout.height);
};
