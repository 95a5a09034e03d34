import L from 'leaflet';
import { useEffect, useState } from 'react';
import { MAX_ZOOM } from '../../../domain/map/projection';
import { LINE_DASHES, LINE_WIDTH, RING_WIDTH } from '../strokes';
import { leafletTiles } from '../tileSource';

const RING = { interactive: false, fill: false, weight: RING_WIDTH };
const HALO = { interactive: false, stroke: false, fillOpacity: 1 };
const LINE = { interactive: false, weight: LINE_WIDTH, dashArray: LINE_DASHES, lineCap: 'butt' };

export const useLeafletTiles = (map, tileUrl) =>
  useEffect(() => {
    if (!map || !tileUrl) return undefined;
    const { url, ...grid } = leafletTiles(tileUrl);
    const layer = L.tileLayer(url, { ...grid, maxZoom: MAX_ZOOM }).addTo(map);
    return () => layer.remove();
  }, [map, tileUrl]);

/** One shape for the life of the map, which is on it while `shown`. */
const useShape = (map, create, shown, color) => {
  const [shape] = useState(create);
  useEffect(() => {
    shape.setStyle({ color });
  }, [shape, color]);
  useEffect(() => {
    if (!map || !shown) return undefined;
    shape.addTo(map);
    return () => shape.remove();
  }, [map, shape, shown]);
  return shape;
};

const useCircle = (map, style, centre, radius, colour) => {
  const circle = useShape(map, () => L.circle([0, 0], { ...style, radius: 1 }), radius > 0, colour);
  const { lat, lng } = centre ?? {};
  useEffect(() => {
    if (radius > 0) circle.setLatLng([lat, lng]).setRadius(radius);
  }, [circle, lat, lng, radius]);
};

const useLine = (map, line, colour) => {
  const path = useShape(map, () => L.polyline([], LINE), Boolean(line), colour);
  useEffect(() => {
    if (line) path.setLatLngs([line.from, line.to]);
  }, [path, line]);
};

/** The search ring, the reach of an approximate fix, and the line to the selected point. */
export const useLeafletShapes = (map, { palette, ring, rider, line }) => {
  useCircle(map, RING, ring.centre, ring.radiusM, palette.ring);
  useCircle(map, HALO, rider, rider?.haloM, palette.riderHalo);
  useLine(map, line, palette.rider);
};
