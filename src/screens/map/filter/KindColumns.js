import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../../domain/kinds';
import { SEE_THROUGH, SPACE } from '../../../theme/metrics';

/** A column for each kind, so that a notice lines up under its chip. `children` draws one. */
const KindColumns = ({ children }) => (
  <View style={styles.row}>
    {KINDS.map((kind) => (
      <View key={kind} style={[styles.column, styles[kind]]}>
        {children(kind)}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { ...SEE_THROUGH, flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.snug },
  column: { ...SEE_THROUGH, gap: SPACE.tight },
  // Shares of the row that fit both languages on a 360-wide screen.
  bike: { flex: 1.08 },
  scooter: { flex: 0.92 },
  car: { flex: 1.02 },
});

export default KindColumns;
