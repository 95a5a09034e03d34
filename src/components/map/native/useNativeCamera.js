import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { toRegion, toView } from './nativeRegion';

const MOVE_MS = 300;
// On iOS any other duration animates.
const JUMP_MS = 0;

/** Gives the props that make a MapView obey `camera` and report to `events`, and its present zoom. */
export const useNativeCamera = (camera, events) => {
  const map = useRef(null);
  const ready = useRef(false);
  const zoom = useRef(camera.zoom);
  const overruled = useRef(false);
  const [size, setSize] = useState(useWindowDimensions());
  const [initialRegion] = useState(() => toRegion(camera, size));

  const move = (duration) => {
    // A long move may end with no report.
    zoom.current = camera.zoom;
    map.current.animateToRegion(toRegion(camera, size), duration);
  };

  const obey = useEffectEvent(() => {
    overruled.current = false;
    if (ready.current) move(camera.animate ? MOVE_MS : JUMP_MS);
  });
  useEffect(() => obey(), [camera.id]);

  // Android is ready again after each covering screen, and has lost any move sent meanwhile.
  const onMapReady = () => {
    ready.current = true;
    if (!overruled.current) move(JUMP_MS);
  };

  const onRegionChangeComplete = (region) => {
    if (!(region.longitudeDelta > 0)) return;
    const view = toView(region, size);
    zoom.current = view.zoom;
    events.onViewSettled(view);
  };

  const onTouch = () => {
    if (ready.current) overruled.current = true;
    events.onTouch();
  };

  return {
    zoomNow: () => zoom.current,
    cameraProps: {
      ref: map,
      initialRegion,
      onMapReady,
      onRegionChangeComplete,
      onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout),
      onTouchStart: onTouch,
      onPanDrag: onTouch,
    },
  };
};
