import { memo } from 'react';
import LeafletMarker from './LeafletMarker';
import MarkerFace from './MarkerFace';
import { MARKER_SIZE } from './markers';

const LeafletPoint = ({ map, id, lat, lng, label, testID, ...face }) => (
  <LeafletMarker size={MARKER_SIZE} {...{ map, id, lat, lng, label, testID }}>
    <MarkerFace {...face} />
  </LeafletMarker>
);

export default memo(LeafletPoint);
