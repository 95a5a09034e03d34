import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import MapSurface from '../../components/map/MapSurface';
import { toMarkers } from '../../components/map/markers';
import { tileUrlFor } from '../../components/map/tileSource';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { usePalette } from '../../theme/palette';

const MapScene = ({ clusterer, view, camera, fix, selectedId, centre, radiusM, providers }) => {
  const { scheme } = usePalette();
  const actions = useActions();
  const mapbox = useModel((state) => state.mapbox);
  const hasAndroidMapKey = useModel((state) => state.hasAndroidMapKey);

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

export default memo(MapScene);
