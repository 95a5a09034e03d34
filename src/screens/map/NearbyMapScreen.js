import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RoundButton from '../../components/common/RoundButton';
import { t } from '../../i18n';
import { CONTENT_WIDTH, EDGE, SEE_THROUGH } from '../../theme/metrics';
import SampleLabel from '../SampleLabel';
import KindFilterBar from './KindFilterBar';
import MapFoot from './MapFoot';
import MapNotices from './MapNotices';
import ResultAnnouncer from './ResultAnnouncer';
import ResultMap from './ResultMap';

const NearbyMapScreen = ({ navigation }) => {
  const { top } = useSafeAreaInsets();
  const [topCover, setTopCover] = useState(0);
  // In a browser a covered screen has no size.
  const measureTop = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setTopCover(layout.height);
  const below = {
    bike: (
      <RoundButton testID="menu" icon="menu" label={t('menu')} onPress={navigation.openDrawer} />
    ),
    car: (
      <View style={styles.label}>
        <SampleLabel />
      </View>
    ),
  };
  return (
    <View style={styles.page}>
      <ResultMap />
      <View style={[styles.top, { paddingTop: top + 12 }]} onLayout={measureTop}>
        <KindFilterBar below={below} />
        <MapNotices />
      </View>
      <MapFoot topCover={topCover} />
      <ResultAnnouncer />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  top: {
    ...SEE_THROUGH,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: EDGE,
    gap: 8,
  },
  label: { alignSelf: 'flex-end', pointerEvents: 'none' },
});

export default NearbyMapScreen;
