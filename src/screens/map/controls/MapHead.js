import { StyleSheet, View } from 'react-native';
import { EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import KindColumns from '../filter/KindColumns';
import KindNotice from '../filter/KindNotice';
import MapNotices from './MapNotices';
import { useTopRowsHeight } from './TopRows';
import { useCover } from './useCover';

/** What stands under the chips. */
const MapHead = () => {
  const paddingTop = useTopRowsHeight();
  return (
    <View testID="map-head" style={[styles.head, { paddingTop }]} onLayout={useCover('top')}>
      <KindColumns>{(kind) => <KindNotice kind={kind} />}</KindColumns>
      <MapNotices />
    </View>
  );
};

const styles = StyleSheet.create({
  head: { ...SEE_THROUGH, paddingHorizontal: EDGE, gap: SPACE.tight },
});

export default MapHead;
