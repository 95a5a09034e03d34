import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import MarkerFace from '../faces/MarkerFace';
import NativePin from './NativePin';

const NativeMarker = ({ marker: { face, ...pin }, scheme, fontsSettled, onPress }) => (
  <NativePin {...pin} layer="markers" role="button" onPress={() => onPress(pin.id)}>
    {/* Text that was laid out before its font came keeps the wrong one. */}
    <MarkerFace key={fontsSettled} {...face} scheme={scheme} />
  </NativePin>
);

// Each redraw of the map makes its markers anew, and most are the same as before.
export default memo(NativeMarker, isEqual);
