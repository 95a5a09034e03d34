import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useModel } from '../../state/AppModelProvider';
import MapScene from './MapScene';

const selectScene = ({ clusterer, view, camera, fix, sheet, result, config }) => ({
  clusterer,
  view,
  camera,
  fix,
  providers: config.providers,
  selectedId: sheet?.point?.id,
  centre: result.query.centre,
  radiusM: result.query.radiusM,
});

/** Marker updates under a covering screen leave ghost pins on Android, so the scene is held. */
const useHeldWhileCovered = (value) => {
  const focused = useIsFocused();
  const [held, setHeld] = useState(null);
  if (!focused && held === null) setHeld(value);
  if (focused && held !== null) setHeld(null);
  return focused ? value : (held ?? value);
};

const ResultMap = () => {
  const scene = useModel(useShallow(selectScene));
  // A chip or a sheet answers a tap before the markers are redrawn. The first markers never wait.
  const deferred = useDeferredValue(scene);
  const shown = useHeldWhileCovered(deferred.clusterer.isEmpty ? scene : deferred);
  return <MapScene {...shown} />;
};

export default ResultMap;
