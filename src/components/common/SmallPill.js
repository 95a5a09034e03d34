import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CORNER, FLOATING, SPACE, TOUCH, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** A minor button. It floats over the map, unless `flat`, and its touch area is taller than it. */
const SmallPill = ({ label, icon, busy = false, flat = false, gold = false, ...rest }) => {
  const palette = usePalette();
  const tone = gold ? 'onAccent' : 'text';
  const ground = flat
    ? { backgroundColor: gold ? palette.accent : palette.chipOff }
    : [FLOATING, { backgroundColor: palette.card }];
  return (
    <Tappable aria-label={label} aria-busy={busy} style={styles.target} {...rest}>
      <View style={[styles.pill, ground]}>
        {busy ? <ActivityIndicator size={16} color={palette[tone]} /> : null}
        {icon && !busy ? <Glyph name={icon} size={16} color={palette[tone]} /> : null}
        <AppText
          size={TYPE.chip}
          bold
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.35}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.snug,
    paddingHorizontal: SPACE.cosy,
    borderRadius: CORNER.pill,
  },
  label: { flexShrink: 1 },
});

export default SmallPill;
