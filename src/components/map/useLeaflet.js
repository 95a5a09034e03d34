import L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/projection';

const MAP_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};

/** Makes a Leaflet map in the element given to `attach`, obeys `camera`, and reports to `events`. */
export const useLeaflet = (camera, events) => {
  const [map, setMap] = useState(null);
  const [first] = useState(camera);

  const attach = useCallback(
    (element) => {
      const made = L.map(element, MAP_OPTIONS).setView(first.centre, first.zoom);
      // A covered screen has no size, and the map should keep its place until it is back.
      const resizes = new ResizeObserver(() => element.clientWidth > 0 && made.invalidateSize());
      resizes.observe(element);
      setMap(made);
      return () => resizes.disconnect();
    },
    [first],
  );

  const report = useEffectEvent((name, value) => events[name](value));
  useEffect(() => {
    if (!map) return undefined;
    const settle = () => {
      const { x: width, y: height } = map.getSize();
      const { lat, lng } = map.getCenter().wrap();
      if (width > 0)
        report('onViewSettled', { centre: { lat, lng }, zoom: map.getZoom(), width, height });
    };
    map.on({
      moveend: settle,
      click: () => report('onPressMap'),
      markerpress: ({ id }) => report('onPressMarker', id),
    });
    L.DomEvent.on(map.getContainer(), 'pointerdown wheel keydown', () => report('onTouch'));
    return () => map.remove();
  }, [map]);

  const obey = useEffectEvent(() =>
    map.setView(camera.centre, camera.zoom, camera.animate ? {} : { animate: false }),
  );
  useEffect(() => {
    if (map) obey();
  }, [map, camera.id]);

  return { map, attach };
};

export const useLeafletTiles = (map, url) =>
  useEffect(() => {
    const layer = map && url && L.tileLayer(url, { maxZoom: MAX_ZOOM }).addTo(map);
    return () => (layer ? layer.remove() : undefined);
  }, [map, url]);

export const useLeafletCircle = (map, { lat, lng } = {}, radius, stroke, fill) =>
  useEffect(() => {
    if (!map || !radius) return undefined;
    const style = { color: stroke, weight: 2, fillColor: fill, fillOpacity: 1, interactive: false };
    const circle = L.circle([lat, lng], { radius, ...style }).addTo(map);
    return () => circle.remove();
  }, [map, lat, lng, radius, stroke, fill]);
