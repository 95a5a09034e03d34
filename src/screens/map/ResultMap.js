import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useFrom, useProviders } from '../../state/AppStateProvider';
import { useHasIdled } from '../shared/useHasIdled';
import MapScene from './MapScene';

/** Marker updates under a covering screen leave ghost pins on Android, so the scene is held. */
const useHeldWhileCovered = (value) => {
  const focused = useIsFocused();
  const [held, setHeld] = useState(null);
  if (!focused && held === null) setHeld(value);
  if (focused && held !== null) setHeld(null);
  return focused ? value : (held ?? value);
};

const ResultMap = () => {
  const providers = useProviders();
  const clusterer = useFrom('guide', (guide) => guide.clusterer);
  const selected = useFrom('guide', (guide) => guide.selected);
  const from = useFrom('guide', (guide) => guide.from);
  const fix = useFrom('location', (location) => location.fix);
  const view = useFrom('map', (map) => map.view);
  const camera = useFrom('map', (map) => map.camera);
  const query = useFrom('result', (result) => result.query);
  const greyFeeds = useFrom('result', (result) => result.greyFeeds);
  const scene = useMemo(
    () => ({ providers, clusterer, selected, from, fix, view, camera, query, greyFeeds }),
    [providers, clusterer, selected, from, fix, view, camera, query, greyFeeds],
  );
  // A chip, a card or a sheet answers before the markers are redrawn, or the map is mounted.
  const shown = useHeldWhileCovered(useDeferredValue(scene));
  return useHasIdled() ? <MapScene {...shown} /> : null;
};

export default memo(ResultMap);
