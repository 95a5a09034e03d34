import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip } from 'react-native-paper';
import Glyph from '../../../components/common/Glyph';
import { BOLD } from '../../../theme/fonts';
import { CORNER, FLOATING, NARROW_UNDER, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

/** Paper's own touch area is under 44 and tells a browser no state, so its chip only draws. */
const KindPill = ({ kind, on, label, glyph }) => {
  const palette = usePalette();
  const [ground, ink] = on
    ? [palette.chipOn, palette.onChipOn]
    : [palette.chipOff, palette.onChipOff];
  // On a narrow screen, or with large system text, the icon gives its room to the label.
  const { width, fontScale } = useWindowDimensions();
  const roomForIcon = width >= NARROW_UNDER && fontScale <= 1.1;
  const icon = () => <Glyph name={kind} size={16} color={ink} />;
  return (
    <View aria-hidden style={styles.drawing}>
      <Chip
        compact
        testID={`${kind}-pill`}
        accessibilityRole="none"
        icon={glyph === 'always' || (glyph === 'ifRoom' && roomForIcon) ? icon : undefined}
        maxFontSizeMultiplier={1.35}
        style={[styles.chip, { backgroundColor: ground }]}
        textStyle={[styles.label, glyph === 'never' ? styles.long : null, { color: ink }]}
      >
        {label}
      </Chip>
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { ...FLOATING, borderRadius: CORNER.pill, pointerEvents: 'none' },
  chip: { borderRadius: CORNER.pill, borderWidth: 0 },
  label: {
    fontFamily: BOLD,
    fontSize: TYPE.chip,
    flex: 1,
    textAlign: 'center',
    marginVertical: 9,
    marginLeft: SPACE.hair,
    marginRight: SPACE.snug,
  },
  long: { fontSize: TYPE.small, marginLeft: 0, marginRight: 0 },
});

export default KindPill;
