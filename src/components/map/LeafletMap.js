'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { useMemo } from 'react';
import { useFontsSettled } from '../../theme/fonts';
import { PALETTES } from '../../theme/palette';
import { useLeafletShapes, useLeafletTiles } from './leafletLayers';
import LeafletMarker from './LeafletMarker';
import LeafletPoint from './LeafletPoint';
import RiderDot, { RIDER_DOT_SIZE } from './RiderDot';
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
        <LeafletPoint key={marker.id} map={map} scheme={scheme} {...marker} {...face} />
      )),
    [map, markers, scheme],
  );

  return (
    <>
      <div
        ref={attach}
        className={tileUrl ? 'vehicle-map' : 'vehicle-map vehicle-grid'}
        style={{ backgroundColor: palette.mapGround, '--grid': palette.mapGrid }}
      />
      {drawnMarkers}
      {map && rider ? (
        <LeafletMarker map={map} size={RIDER_DOT_SIZE} testID="rider" pressable={false} {...rider}>
          <RiderDot />
        </LeafletMarker>
      ) : null}
    </>
  );
};

export default LeafletMap;
