import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import MarkerFace from '../faces/MarkerFace';
import { MARKER_SIZE } from '../markers';
import { pinnedAt } from './leafletPins';

const LeafletMarker = ({ map, marker: { id, lat, lng, label, testID, face }, scheme }) => (
  <button
    aria-label={label}
    data-testid={testID}
    value={id}
    {...pinnedAt(map, { lat, lng }, MARKER_SIZE)}
  >
    <MarkerFace {...face} scheme={scheme} />
  </button>
);

// Each redraw of the map makes its markers anew, and most are the same as before.
export default memo(LeafletMarker, isEqual);
