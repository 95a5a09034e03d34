import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import MapCredits from '../../../components/map/MapCredits';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import Toast from '../../shared/Toast';
import SheetFrame from './SheetFrame';

const OpenSheet = () => {
  const { map, settings } = useApp();
  const sheet = useFrom('map', (state) => state.sheet);

  useFocusEffect(
    useCallback(() => {
      if (!sheet || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        if (sheet.back) map.openSheet(sheet.back);
        else map.closeSheet();
        return true;
      });
      return () => back.remove();
    }, [map, sheet]),
  );

  if (!sheet) return null;
  return (
    <View style={styles.foot}>
      <View style={styles.above}>
        <Toast />
        {settings.mapbox.token ? <MapCredits /> : null}
      </View>
      <SheetFrame sheet={sheet} />
    </View>
  );
};

const styles = StyleSheet.create({
  foot: { ...SEE_THROUGH, position: 'absolute', bottom: 0, width: '100%' },
  above: { ...SEE_THROUGH, paddingHorizontal: EDGE, paddingBottom: SPACE.snug, gap: SPACE.snug },
});

export default memo(OpenSheet);
