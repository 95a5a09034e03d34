import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

export const SPOT_SIZE = 24;

/** A cross-hair, for a searched spot that is not the rider's. */
const SpotCross = ({ scheme }) => {
  const { text: ink, card } = PALETTES[scheme];
  return (
    <View collapsable={false} style={styles.box}>
      <View style={[styles.part, styles.across, { backgroundColor: ink }]} />
      <View style={[styles.part, styles.down, { backgroundColor: ink }]} />
      <View style={[styles.part, styles.ring, { borderColor: ink, backgroundColor: card }]} />
      <View style={[styles.part, styles.middle, { backgroundColor: ink }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { width: SPOT_SIZE, height: SPOT_SIZE, alignItems: 'center', justifyContent: 'center' },
  part: { position: 'absolute', borderRadius: CORNER.pill },
  across: { width: SPOT_SIZE, height: 2 },
  down: { width: 2, height: SPOT_SIZE },
  ring: { width: 16, height: 16, borderWidth: 2 },
  middle: { width: 4, height: 4 },
});

export default SpotCross;
