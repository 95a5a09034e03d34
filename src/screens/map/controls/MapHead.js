import { StyleSheet, View } from 'react-native';
import { useSelect } from '../../../state/hooks';
import { selectSheetOpen } from '../../../state/selectors/sheet';
import { EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import KindColumns from '../filter/KindColumns';
import KindNotice from '../filter/KindNotice';
import MapNotices from './MapNotices';
import { useTopRowsHeight } from './TopRows';
import { useCover } from './useCover';

/** What stands under the chips. An open sheet needs that room for its point. */
const MapHead = () => {
  const paddingTop = useTopRowsHeight();
  const covered = useSelect(selectSheetOpen);
  return (
    <View
      testID="map-head"
      style={[styles.head, { paddingTop }, covered ? styles.covered : null]}
      onLayout={useCover('top')}
    >
      <KindColumns>{(kind) => <KindNotice kind={kind} />}</KindColumns>
      <MapNotices />
    </View>
  );
};

const styles = StyleSheet.create({
  head: { ...SEE_THROUGH, paddingHorizontal: EDGE, gap: SPACE.tight },
  covered: { display: 'none' },
});

export default MapHead;
