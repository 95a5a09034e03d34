'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { useMemo } from 'react';
import { createPortal } from 'react-dom';
import { useFontsSettled } from '../../../theme/fonts';
import { PALETTES } from '../../../theme/palette';
import { useLeafletShapes, useLeafletTiles } from './leafletLayers';
import LeafletMarker from './LeafletMarker';
import { pinnedAt } from './leafletPins';
import RiderDot, { RIDER_DOT_SIZE } from '../faces/RiderDot';
import { useLeaflet } from './useLeaflet';

/** The map in a browser, and on Android without a Google key, where it runs in a web view. */
const LeafletMap = ({ scheme, tileUrl, camera, ring, rider, line, markers, ...events }) => {
  const palette = PALETTES[scheme];
  // A DOM component loads its own fonts.
  useFontsSettled();
  const { map, attach } = useLeaflet(camera, events);
  useLeafletTiles(map, tileUrl);
  useLeafletShapes(map, { palette, ring, rider, line });

  const drawnMarkers = useMemo(
    () =>
      map &&
      markers.map(({ face, ...marker }) => (
        <LeafletMarker key={marker.id} map={map} palette={palette} {...marker} {...face} />
      )),
    [map, markers, palette],
  );

  return (
    <>
      <div
        ref={attach}
        className={tileUrl ? 'vehicle-map' : 'vehicle-map vehicle-grid'}
        style={{ backgroundColor: palette.mapGround, '--grid': palette.mapGrid }}
      />
      {map
        ? createPortal(
            <>
              {rider ? (
                <div
                  role="img"
                  aria-label={rider.label}
                  data-testid="rider"
                  {...pinnedAt(map, rider, RIDER_DOT_SIZE)}
                >
                  <RiderDot />
                </div>
              ) : null}
              {drawnMarkers}
            </>,
            map.getPane('markerPane'),
          )
        : null}
    </>
  );
};

export default LeafletMap;
