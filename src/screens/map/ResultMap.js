import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import MapSurface from '../../components/map/MapSurface';
import { toMarkers } from '../../components/map/markers';
import { tileUrlFor } from '../../components/map/tileSource';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { useProviders } from '../../state/useProviders';
import { usePalette } from '../../theme/palette';

const selectScene = ({ clusterer, view, camera, fix, sheet, result }) => ({
  clusterer,
  view,
  camera,
  fix,
  selectedId: sheet?.point?.id,
  centre: result.query.centre,
  radiusM: result.query.radiusM,
});

/** Marker updates under a covering screen leave ghost pins on Android, so the scene is held. */
const useHeldWhileCovered = (value) => {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (!focused && held === null) setHeld(value);
  if (focused && held !== null) setHeld(null);
  return focused ? value : (held ?? value);
};

const ResultMap = () => {
  const { scheme } = usePalette();
  const actions = useActions();
  const mapbox = useModel((state) => state.mapbox);
  const hasAndroidMapKey = useModel((state) => state.hasAndroidMapKey);
  const { clusterer, view, camera, fix, selectedId, centre, radiusM, providers } =
    useHeldWhileCovered({ ...useModel(useShallow(selectScene)), providers: useProviders() });

  const markers = useMemo(
    () => toMarkers(clusterer.clustersIn(view), providers, selectedId),
    [clusterer, view, providers, selectedId],
  );
  const rider = fix && {
    lat: fix.lat,
    lng: fix.lng,
    haloM: fix.approximate ? fix.accuracyM : 0,
    label: t('you'),
  };

  return (
    <View testID="map" style={StyleSheet.absoluteFill}>
      <MapSurface
        hasAndroidMapKey={hasAndroidMapKey}
        scheme={scheme}
        tileUrl={tileUrlFor(mapbox, scheme)}
        camera={camera}
        ring={{ centre, radiusM }}
        rider={rider}
        markers={markers}
        onViewSettled={actions.settleView}
        onTouch={actions.touchMap}
        onPressMap={actions.closeSheet}
        onPressMarker={actions.pressMarker}
      />
    </View>
  );
};

export default ResultMap;
