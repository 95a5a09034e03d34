import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EDGE, ROUND, SEE_THROUGH, SPACE, TOUCH } from '../../../theme/metrics';
import FiltersButton from '../filter/FiltersButton';
import KindFilterBar from '../filter/KindFilterBar';
import FindField from './FindField';

const ABOVE = SPACE.cosy;
const BETWEEN = SPACE.snug;

/** From the top of the screen to the foot of the chips. */
export const useTopRowsHeight = () => useSafeAreaInsets().top + ABOVE + ROUND + BETWEEN + TOUCH;

/** The two rows that never move: the menu, Find and the filters, and then the chips. */
const TopRows = () => (
  <View style={[styles.rows, { paddingTop: useSafeAreaInsets().top + ABOVE }]}>
    <View style={styles.first}>
      <FindField />
      <FiltersButton />
    </View>
    <KindFilterBar />
  </View>
);

const styles = StyleSheet.create({
  rows: { ...SEE_THROUGH, paddingHorizontal: EDGE, gap: BETWEEN },
  first: { ...SEE_THROUGH, flexDirection: 'row', gap: SPACE.snug },
});

export default TopRows;
