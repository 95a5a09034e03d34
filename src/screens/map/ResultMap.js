import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useSelect } from '../../state/hooks';
import { selectScene } from '../../state/selectors/map';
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

/** A chip, a card or a sheet answers before the markers are redrawn, or the map is mounted. */
const ResultMap = () => {
  const scene = useHeldWhileCovered(useDeferredValue(useSelect(selectScene)));
  const hasIdled = useHasIdled();
  return hasIdled ? <MapScene {...scene} /> : null;
};

export default ResultMap;
