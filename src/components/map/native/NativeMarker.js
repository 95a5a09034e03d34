import { memo, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import MarkerFace from '../faces/MarkerFace';
import { toCoordinate } from './nativeRegion';
import RiderDot from '../faces/RiderDot';

const CENTRE = { x: 0.5, y: 0.5 };
const REDRAW_MS = 500;
// iOS raises a tapped marker by 999, and even then the rider's dot must stay underneath.
const ABOVE_THE_RIDER = 1000;

/** Without a face, it is the rider's dot. `look` is the face as JSON, so that props stay flat. */
const NativeMarker = ({ id, lat, lng, label, testID, look, fontsSettled, onPress }) => {
  // Android draws a marker to a bitmap: always tracking is slow, and never tracking leaves blanks.
  const appearance = `${look}/${fontsSettled}`;
  const [drawn, setDrawn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(appearance), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      identifier={id}
      testID={testID}
      accessibilityRole={look ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTRE}
      zIndex={look ? ABOVE_THE_RIDER : 0}
      tracksViewChanges={drawn !== appearance}
      stopPropagation
      onPress={() => onPress(id)}
    >
      {look ? <MarkerFace {...JSON.parse(look)} /> : <RiderDot />}
    </Marker>
  );
};

export default memo(NativeMarker);
