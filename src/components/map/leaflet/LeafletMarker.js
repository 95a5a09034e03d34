import { memo } from 'react';
import { pinnedAt } from './leafletPins';
import { FACES } from '../faces/MarkerFace';
import { MARKER_SIZE } from '../markers';

const LeafletMarker = ({ map, id, lat, lng, label, testID, shape, ...face }) => {
  const Face = FACES[shape];
  return (
    <button
      aria-label={label}
      data-testid={testID}
      value={id}
      {...pinnedAt(map, { lat, lng }, MARKER_SIZE)}
    >
      <Face {...face} />
    </button>
  );
};

export default memo(LeafletMarker);
