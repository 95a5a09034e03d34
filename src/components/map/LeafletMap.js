'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { useFontsSettled } from '../../theme/fonts';
import { PALETTES } from '../../theme/palette';
import LeafletMarker from './LeafletMarker';
import LeafletPoint from './LeafletPoint';
import RiderDot, { RIDER_DOT_SIZE } from './RiderDot';
import { useLeaflet, useLeafletCircle, useLeafletTiles } from './useLeaflet';

/** The map in a browser, and on Android without a Google key, where it runs in a web view. */
const LeafletMap = ({ scheme, tileUrl, camera, ring, rider, markers, ...events }) => {
  const palette = PALETTES[scheme];
  // A DOM component loads its own fonts.
  useFontsSettled();
  const { map, attach } = useLeaflet(camera, events);
  useLeafletTiles(map, tileUrl);
  useLeafletCircle(map, ring.centre, ring.radiusM, palette.ring, palette.ringFill);
  useLeafletCircle(map, rider ?? undefined, rider?.haloM, 'transparent', palette.riderHalo);

  return (
    <>
      <div
        ref={attach}
        className={tileUrl ? 'vehicle-map' : 'vehicle-map vehicle-grid'}
        style={{ backgroundColor: palette.mapGround, '--grid': palette.mapGrid }}
      />
      {map
        ? markers.map(({ face, ...marker }) => (
            <LeafletPoint key={marker.id} map={map} scheme={scheme} {...marker} {...face} />
          ))
        : null}
      {map && rider ? (
        <LeafletMarker map={map} size={RIDER_DOT_SIZE} testID="rider" pressable={false} {...rider}>
          <RiderDot />
        </LeafletMarker>
      ) : null}
    </>
  );
};

export default LeafletMap;
