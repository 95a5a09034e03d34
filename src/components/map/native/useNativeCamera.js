import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { toView } from './nativeRegion';
import { STEERING } from './steering';

/** Gives the props that make a MapView obey `camera` and report to `events`, and its present zoom. */
export const useNativeCamera = (camera, events) => {
  const map = useRef(null);
  const ready = useRef(false);
  const zoom = useRef(camera.zoom);
  const overruled = useRef(false);
  const [size, setSize] = useState(useWindowDimensions());
  const [openingProps] = useState(() => STEERING.openAt(camera, size));

  const move = (animate) => {
    // A long move may end with no report.
    zoom.current = camera.zoom;
    (animate ? STEERING.glide : STEERING.jump)(map.current, camera, size);
  };

  const obey = useEffectEvent(() => {
    overruled.current = false;
    if (ready.current) move(camera.animate);
  });
  useEffect(() => obey(), [camera.id]);

  // A move is lost until the map is ready, which on Android it is anew after leaving its window.
  const onMapReady = () => {
    ready.current = true;
    if (!overruled.current) move(false);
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
      ...openingProps,
      onMapReady,
      onRegionChangeComplete,
      onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout),
      onTouchStart: onTouch,
      onPanDrag: onTouch,
    },
  };
};
