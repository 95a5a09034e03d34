import { useApp } from '../../../state/AppStateProvider';

/** Returns an `onLayout` that tells the map how much of one edge is under controls. */
export const useCover = (edge) => {
  const { map } = useApp();
  // What is hidden, as under a sheet or a browser's covering screen, has no size.
  return ({ nativeEvent: { layout } }) => layout.height > 0 && map.cover(edge, layout.height);
};
