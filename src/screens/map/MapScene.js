import { StyleSheet, View } from 'react-native';
import { mayPress } from '../../components/common/doubleTap';
import MapSurface from '../../components/map/MapSurface';
import { tileUrlFor } from '../../components/map/tileSource';
import { t } from '../../i18n';
import { closeSheet, pressMarker } from '../../state/acts/picking';
import { settleMap, touchMap } from '../../state/acts/steering';
import { useAct, useSelect } from '../../state/hooks';
import { usePalette } from '../../theme/palette';
import { useMarkers } from './useMarkers';

const placeOf = ({ lat, lng }) => ({ lat, lng });

const riderOf = (fix) =>
  fix && { ...placeOf(fix), haloM: fix.approximate ? fix.accuracyM : 0, label: t('you') };

/** Turns `selectScene` into the map surface's plain data. */
const MapScene = (scene) => {
  const { query, selected, fix, sheetFix, markedSpot, move } = scene;
  const act = useAct();
  const settings = useSelect((state) => state.settings);
  const { scheme } = usePalette();
  const markers = useMarkers(scene);
  return (
    <View testID="map" style={StyleSheet.absoluteFill}>
      <MapSurface
        hasAndroidMapKey={settings.hasAndroidMapKey}
        scheme={scheme}
        tileUrl={tileUrlFor(settings.mapbox, scheme)}
        camera={{
          id: move.id,
          centre: placeOf(move.centre),
          zoom: move.zoom,
          animate: move.animate,
        }}
        ring={{ centre: query.centre, radiusM: query.radiusM }}
        rider={riderOf(fix)}
        spot={markedSpot ? { ...markedSpot, label: t('searched_spot') } : null}
        line={sheetFix && selected ? { from: placeOf(sheetFix), to: placeOf(selected) } : null}
        markers={markers}
        onViewSettled={(view) => act(settleMap, view)}
        onTouch={() => act(touchMap)}
        onPressMap={() => mayPress('map') && act(closeSheet)}
        onPressMarker={(key) => mayPress(`marker/${key}`) && act(pressMarker, key)}
      />
    </View>
  );
};

export default MapScene;
