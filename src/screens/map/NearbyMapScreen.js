import { StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH, SEE_THROUGH } from '../../theme/metrics';
import BehindSheet from '../shared/BehindSheet';
import NearestCards from './cards/NearestCards';
import MapFoot from './controls/MapFoot';
import MapHead from './controls/MapHead';
import TopFade from './controls/TopFade';
import TopRows from './controls/TopRows';
import ResultAnnouncer from './ResultAnnouncer';
import ResultMap from './ResultMap';
import OpenSheet from './sheets/OpenSheet';

/** A screen reader finishes one layer before the next. `zIndex` puts the map beneath them. */
const NearbyMapScreen = () => (
  <View style={styles.page}>
    <BehindSheet style={StyleSheet.absoluteFill}>
      <View collapsable={false} style={styles.layer}>
        <TopRows />
      </View>
      <BehindSheet givesWay style={styles.layer}>
        <View collapsable={false} style={styles.layer}>
          <NearestCards />
        </View>
        <View collapsable={false} style={styles.layer}>
          <MapHead />
          <MapFoot />
        </View>
      </BehindSheet>
      <ResultMap />
      <TopFade />
    </BehindSheet>
    <OpenSheet />
    <ResultAnnouncer />
  </View>
);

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
});

export default NearbyMapScreen;
