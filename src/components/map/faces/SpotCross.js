import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

export const SPOT_SIZE = 22;

const RIM = 1.5;
const STROKE = 3;

/** A searched spot that is not the rider's. It has no ring, or it would pass for the locate control. */
const SpotCross = ({ scheme }) => {
  const { text, card } = PALETTES[scheme];
  const strokes = (length, thickness, backgroundColor) => (
    <>
      <View style={[styles.stroke, { width: length, height: thickness, backgroundColor }]} />
      <View style={[styles.stroke, { width: thickness, height: length, backgroundColor }]} />
    </>
  );
  return (
    <View collapsable={false} style={styles.box}>
      {strokes(SPOT_SIZE, STROKE + 2 * RIM, card)}
      {strokes(SPOT_SIZE - 2 * RIM, STROKE, text)}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { width: SPOT_SIZE, height: SPOT_SIZE, alignItems: 'center', justifyContent: 'center' },
  stroke: { position: 'absolute', borderRadius: CORNER.pill },
});

export default SpotCross;
