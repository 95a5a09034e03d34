import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import MapCredits from '../../../components/map/MapCredits';
import { useSelect } from '../../../state/hooks';
import { selectSheet } from '../../../state/selectors/sheet';
import { CONTENT_WIDTH, EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import Toast from '../../shared/Toast';
import SheetFrame from './SheetFrame';

/** The open sheet, on whichever screen is in front. `overMap` keeps the tiles' credits above it. */
const OpenSheet = ({ overMap = true }) => {
  const sheet = useSelect(selectSheet);
  const hasCredits = useSelect(({ settings }) => overMap && Boolean(settings.mapbox.token));
  const focused = useIsFocused();
  if (!focused || !sheet) return null;
  return (
    <View style={styles.foot}>
      <View style={styles.above}>
        <Toast overSheet />
        {hasCredits ? <MapCredits /> : null}
      </View>
      <SheetFrame sheet={sheet} hasCredits={hasCredits} />
    </View>
  );
};

const styles = StyleSheet.create({
  foot: {
    ...SEE_THROUGH,
    position: 'absolute',
    zIndex: 1,
    bottom: 0,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
  },
  above: { ...SEE_THROUGH, paddingHorizontal: EDGE, paddingBottom: SPACE.snug, gap: SPACE.snug },
});

export default OpenSheet;
