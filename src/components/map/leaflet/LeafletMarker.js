import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { PALETTES } from '../../../theme/palette';
import { FACES } from '../faces/MarkerFace';
import { MARKER_SIZE } from '../markers';
import { pinnedAt } from './leafletPins';

const LeafletMarker = ({ map, marker: { id, lat, lng, label, testID, face }, scheme }) => {
  const Face = FACES[face.shape];
  return (
    <button
      aria-label={label}
      data-testid={testID}
      value={id}
      {...pinnedAt(map, { lat, lng }, MARKER_SIZE)}
    >
      <Face {...face} palette={PALETTES[scheme]} />
    </button>
  );
};

// Each redraw of the map makes its markers anew, and most are the same as before.
export default memo(LeafletMarker, isEqual);
