import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, EDGE, SEE_THROUGH, SPACE, TOUCH } from '../../theme/metrics';
import KindFilterBar from './filter/KindFilterBar';
import MapFoot from './controls/MapFoot';
import MapHead from './controls/MapHead';
import NearestCards from './cards/NearestCards';
import OpenSheet from './sheets/OpenSheet';
import ResultAnnouncer from './ResultAnnouncer';
import ResultMap from './ResultMap';
import TopFade from './controls/TopFade';
import { useCover } from './controls/useCover';

/** A screen reader finishes one layer before the next. `zIndex` puts the map beneath them. */
const NearbyMapScreen = () => {
  const chipsTop = useSafeAreaInsets().top + SPACE.cosy;
  const onTopLayout = useCover('top');
  return (
    <View style={styles.page}>
      <View collapsable={false} style={styles.layer}>
        <View style={[styles.band, { paddingTop: chipsTop }]}>
          <KindFilterBar />
        </View>
        <NearestCards />
      </View>
      <View collapsable={false} style={styles.layer}>
        <View
          testID="map-head"
          style={[styles.band, { paddingTop: chipsTop + TOUCH + SPACE.tight }]}
          onLayout={onTopLayout}
        >
          <MapHead />
        </View>
        <MapFoot />
        <OpenSheet />
      </View>
      <ResultMap />
      <TopFade height={chipsTop + 2 * TOUCH} />
      <ResultAnnouncer />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  layer: {
    ...SEE_THROUGH,
    position: 'absolute',
    zIndex: 1,
    height: '100%',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
  },
  band: { ...SEE_THROUGH, paddingHorizontal: EDGE },
});

export default NearbyMapScreen;
