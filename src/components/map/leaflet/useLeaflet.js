import L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/projection';
import { holdPins } from './leafletPins';

const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

const useReports = (map, events) => {
  const report = useEffectEvent((name, value) => events[name](value));
  useEffect(() => {
    if (!map) return undefined;
    const settle = () => {
      const { x: width, y: height } = map.getSize();
      const { lat, lng } = map.getCenter().wrap();
      if (width > 0)
        report('onViewSettled', { centre: { lat, lng }, zoom: map.getZoom(), width, height });
    };
    // A drag ends in a click too. One from a keyboard or a screen reader has no click count.
    const click = ({ target, detail }) => {
      if (detail > 0 && map.dragging.moved()) return;
      const marker = target.closest('button');
      if (marker) report('onPressMarker', marker.value);
      else report('onPressMap');
    };
    const touch = () => report('onTouch');
    const inputs = { click, pointerdown: touch, wheel: touch, keydown: touch };
    map.on('moveend', settle);
    L.DomEvent.on(map.getContainer(), inputs);
    return () => {
      map.off('moveend', settle);
      L.DomEvent.off(map.getContainer(), inputs);
    };
  }, [map]);
};

/** Makes a Leaflet map in the element given to `attach`, obeys `camera`, and reports to `events`. */
export const useLeaflet = (camera, events) => {
  const [map, setMap] = useState(null);
  const [first] = useState(camera);
  const zooming = useRef(false);

  const attach = useCallback(
    (element) => {
      const made = L.map(element, MAP_OPTIONS).setView(first.centre, first.zoom);
      holdPins(made);
      made.on('zoomanim zoomend', ({ type }) => {
        zooming.current = type === 'zoomanim';
      });
      // A covered screen has no size, and the map should keep its place until it is back.
      const resizes = new ResizeObserver(() => element.clientWidth > 0 && made.invalidateSize());
      resizes.observe(element);
      setMap(made);
      return () => {
        resizes.disconnect();
        made.remove();
      };
    },
    [first],
  );

  useReports(map, events);

  const obey = useEffectEvent(() =>
    map.setView(camera.centre, camera.zoom, camera.animate ? {} : { animate: false }),
  );
  useEffect(() => {
    if (!map) return undefined;
    const move = () => obey();
    // Leaflet drops a move that comes while it animates a zoom.
    if (zooming.current) map.once('moveend', move);
    else move();
    return () => map.off('moveend', move);
  }, [map, camera.id]);

  return { map, attach };
};
