import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { offsetInView } from '../../../domain/map/projection';
import { useFontsSettled } from '../../../theme/fonts';
import { PALETTES } from '../../../theme/palette';
import { RIDER_DOT_SIZE } from '../faces/RiderDot';
import { signsOf } from '../faces/signs';
import { MARKER_SIZE } from '../markers';
import NativeMarker from './NativeMarker';
import { toPlace } from './nativeRegion';
import NativeShapes from './NativeShapes';
import NativeSign from './NativeSign';
import { nativeTiles } from '../tileSource';
import { useNativeCamera } from './useNativeCamera';

// Shops and sights would compete with the markers. Apple's map reads the first, Google's the others.
const WITHOUT_PLACES = {
  showsPointsOfInterests: false,
  customMapStyle: [{ featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] }],
  poiClickEnabled: false,
};

/**
 * Lifts Google's logo into the strip that the controls leave above the safe area, where Apple's
 * stands by itself. The same padding at the top keeps the centre in the middle.
 */
const useLogoPadding = () => {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? { top: bottom, bottom, left: 0, right: 0 } : undefined;
};

const NativeMap = ({ scheme, tileUrl, camera, ring, rider, spot, line, markers, ...events }) => {
  const { onPressMap, onPressMarker } = events;
  const fontsSettled = useFontsSettled();
  const mapPadding = useLogoPadding();
  const { cameraProps, zoomNow } = useNativeCamera(camera, events);

  /** The nearest marker that a square of `size` round `centre` touches. */
  const markerAt = (centre, size = 0) => {
    const gaps = markers.map((marker) => {
      const { x, y } = offsetInView({ centre, zoom: zoomNow() }, marker);
      return Math.max(Math.abs(x), Math.abs(y));
    });
    const least = Math.min(...gaps);
    return least <= (MARKER_SIZE + size) / 2 ? markers[gaps.indexOf(least)] : undefined;
  };

  // A tap on a marker can reach the map as well, and must not close the sheet that it opened.
  const onPress = ({ nativeEvent: { action, coordinate } }) => {
    if (action !== 'marker-press' && !markerAt(toPlace(coordinate))) onPressMap();
  };

  // Neither map lets a tap through a pin, so a sign hands it to whatever else is there.
  const passTapOn = (sign) => {
    const marker = markerAt(sign, RIDER_DOT_SIZE);
    if (marker) onPressMarker(marker.id);
    else onPressMap();
  };

  return (
    <MapView
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      mapPadding={mapPadding}
      mapType={tileUrl && Platform.OS === 'android' ? 'none' : 'standard'}
      // Android reads this once, so naming the scheme would keep the first one for good.
      userInterfaceStyle="system"
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      {...WITHOUT_PLACES}
      onPress={onPress}
    >
      {tileUrl ? <UrlTile {...nativeTiles(tileUrl)} shouldReplaceMapContent zIndex={-1} /> : null}
      <NativeShapes palette={PALETTES[scheme]} ring={ring} rider={rider} line={line} />
      {signsOf({ rider, spot }).map((sign) => (
        <NativeSign key={sign.id} sign={sign} scheme={scheme} onPress={() => passTapOn(sign)} />
      ))}
      {markers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          scheme={scheme}
          fontsSettled={fontsSettled}
          onPress={onPressMarker}
        />
      ))}
    </MapView>
  );
};

export default NativeMap;
