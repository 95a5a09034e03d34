import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mayPress } from '../../components/common/doubleTap';
import MapSurface from '../../components/map/MapSurface';
import { toMarkers } from '../../components/map/markers';
import { tileUrlFor } from '../../components/map/tileSource';
import { isGreyIn } from '../../domain/searchResult';
import { t } from '../../i18n';
import { pressMarker } from '../../state/acts/picking';
import { useApp } from '../../state/AppStateProvider';
import { usePalette } from '../../theme/palette';

const placeOf = ({ lat, lng }) => ({ lat, lng });

const MapScene = ({
  providers,
  clusterer,
  selected,
  from,
  fix,
  view,
  camera,
  query,
  greyFeeds,
}) => {
  const app = useApp();
  const { map, settings } = app;
  const { scheme } = usePalette();

  const markers = useMemo(
    () =>
      toMarkers(clusterer.clustersIn(view, selected ?? undefined), {
        providers,
        selectedId: selected?.id,
        isGrey: (point) => isGreyIn(greyFeeds, point),
      }),
    [clusterer, view, selected, providers, greyFeeds],
  );
  const onPressMarker = useCallback(
    (key) => mayPress(`marker/${key}`) && pressMarker(app, key),
    [app],
  );
  const onPressMap = useCallback(() => mayPress('map') && map.closeSheet(), [map]);
  const { id, centre, zoom, animate } = camera;

  return (
    <View testID="map" style={StyleSheet.absoluteFill}>
      <MapSurface
        hasAndroidMapKey={settings.hasAndroidMapKey}
        scheme={scheme}
        tileUrl={tileUrlFor(settings.mapbox, scheme)}
        camera={{ id, centre, zoom, animate }}
        ring={{ centre: query.centre, radiusM: query.radiusM }}
        rider={
          fix
            ? { ...placeOf(fix), haloM: fix.approximate ? fix.accuracyM : 0, label: t('you') }
            : null
        }
        line={from && selected ? { from: placeOf(from), to: placeOf(selected) } : null}
        markers={markers}
        onViewSettled={map.settle}
        onTouch={map.touch}
        onPressMap={onPressMap}
        onPressMarker={onPressMarker}
      />
    </View>
  );
};

export default memo(MapScene);
