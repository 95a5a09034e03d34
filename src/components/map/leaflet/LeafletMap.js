'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletMap.css';
import { createPortal } from 'react-dom';
import { useFontsSettled } from '../../../theme/fonts';
import { PALETTES } from '../../../theme/palette';
import { TextZoom } from '../../common/textZoom';
import { signsOf } from '../faces/signs';
import { useLeafletShapes, useLeafletTiles } from './leafletLayers';
import LeafletMarker from './LeafletMarker';
import LeafletSign from './LeafletSign';
import { useLeaflet } from './useLeaflet';

/** The map in a browser, and on Android without a Google key, where it runs in a web view. */
const LeafletMap = ({
  scheme,
  tileUrl,
  camera,
  ring,
  rider,
  spot,
  line,
  markers,
  textZoom = 1,
  ...events
}) => {
  const palette = PALETTES[scheme];
  // A DOM component loads its own fonts.
  useFontsSettled();
  const { map, attach } = useLeaflet(camera, events);
  useLeafletTiles(map, tileUrl);
  useLeafletShapes(map, { palette, ring, rider, line });

  return (
    <>
      <div
        ref={attach}
        className={tileUrl ? 'vehicle-map' : 'vehicle-map vehicle-grid'}
        style={{ backgroundColor: palette.mapGround, '--grid': palette.mapGrid }}
      />
      {map
        ? createPortal(
            <TextZoom value={textZoom}>
              {signsOf({ rider, spot }).map((sign) => (
                <LeafletSign key={sign.id} map={map} sign={sign} scheme={scheme} />
              ))}
              {markers.map((marker) => (
                <LeafletMarker key={marker.id} map={map} marker={marker} scheme={scheme} />
              ))}
            </TextZoom>,
            map.getPane('markerPane'),
          )
        : null}
    </>
  );
};

export default LeafletMap;
