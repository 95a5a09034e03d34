import { createElement, useMemo } from 'react';
import NativePin from './NativePin';

const NativeSign = ({ sign: { Face, ...pin }, scheme, onPress }) => {
  // A step of the rider's moves the pin, and needs no new snapshot.
  const face = useMemo(() => createElement(Face, { scheme }), [Face, scheme]);
  return (
    <NativePin {...pin} testID={pin.id} onPress={onPress}>
      {face}
    </NativePin>
  );
};

export default NativeSign;
