import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';
import { offsetInView } from '../../domain/projection';
import { useFontsSettled } from '../../theme/fonts';
import { PALETTES } from '../../theme/palette';
import { MARKER_SIZE } from './markers';
import NativeMarker from './NativeMarker';
import { toCoordinate, toRegion, toView } from './nativeRegion';
import { TILE_SIZE } from './tileSource';

const MOVE_MS = 300;

const NativeMap = ({ scheme, tileUrl, camera, ring, rider, markers, ...events }) => {
  const palette = PALETTES[scheme];
  const fontsSettled = useFontsSettled();
  const map = useRef(null);
  const zoom = useRef(camera.zoom);
  const [size, setSize] = useState(useWindowDimensions());
  const [initialRegion] = useState(() => toRegion(camera, size));
  const [ready, setReady] = useState(false);

  const obey = useEffectEvent(() =>
    map.current.animateToRegion(toRegion(camera, size), camera.animate ? MOVE_MS : 1),
  );
  useEffect(() => {
    if (ready) obey();
  }, [ready, camera.id]);

  const onSettled = (region) => {
    if (!(region.longitudeDelta > 0)) return;
    const view = toView(region, size);
    zoom.current = view.zoom;
    events.onViewSettled(view);
  };

  // A tap on a marker can reach the map as well, and must not close the sheet that it opened.
  const onPress = ({ nativeEvent: { action, coordinate } }) => {
    const centre = { lat: coordinate.latitude, lng: coordinate.longitude };
    const onMarker = markers.some((marker) => {
      const { x, y } = offsetInView({ centre, zoom: zoom.current }, marker);
      return Math.max(Math.abs(x), Math.abs(y)) <= MARKER_SIZE / 2;
    });
    if (action !== 'marker-press' && !onMarker) events.onPressMap();
  };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={tileUrl && Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeComplete={onSettled}
      onTouchStart={events.onTouch}
      onPanDrag={events.onTouch}
      onPress={onPress}
    >
      {tileUrl ? (
        <UrlTile urlTemplate={tileUrl} tileSize={TILE_SIZE} shouldReplaceMapContent zIndex={-1} />
      ) : null}
      <Circle
        center={toCoordinate(ring.centre)}
        radius={ring.radiusM}
        strokeWidth={2}
        strokeColor={palette.ring}
        fillColor={palette.ringFill}
      />
      {rider?.haloM > 0 ? (
        <Circle
          center={toCoordinate(rider)}
          radius={rider.haloM}
          strokeColor="transparent"
          fillColor={palette.riderHalo}
        />
      ) : null}
      {markers.map(({ face, ...marker }) => (
        <NativeMarker
          key={marker.id}
          {...marker}
          look={JSON.stringify({ ...face, scheme })}
          fontsSettled={fontsSettled}
          onPress={events.onPressMarker}
        />
      ))}
      {rider ? (
        <NativeMarker
          id="rider"
          testID="rider"
          lat={rider.lat}
          lng={rider.lng}
          label={rider.label}
        />
      ) : null}
    </MapView>
  );
};

export default NativeMap;
