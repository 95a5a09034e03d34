import { useEffect, useRef } from 'react';
import { Marker } from 'react-native-maps';
import { after } from '../../../utils/timing';
import { toCoordinate } from './nativeRegion';

const CENTRE = { x: 0.5, y: 0.5 };

// iOS raises a tapped pin by 999, and even then it must keep to its layer.
const Z_INDEX = { under: 0, markers: 1000, over: 2000 };

/** Stands its child on the map. `children` must keep its identity until it looks different. */
const NativePin = ({ id, lat, lng, layer, label, role, testID, onPress, children }) => {
  const pin = useRef(null);

  // Android shows a snapshot of the child, and takes a new one only when told to. It is told a turn
  // later, since a command can overtake the changes of the turn that sent it.
  useEffect(() => after(0, () => pin.current?.redraw()), [children]);

  return (
    <Marker
      ref={pin}
      identifier={id}
      testID={testID}
      role={role}
      accessibilityLabel={label}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTRE}
      zIndex={Z_INDEX[layer]}
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
};

export default NativePin;
