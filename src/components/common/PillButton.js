import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const PillButton = ({ label, icon, busy = false, quiet = false, disabled, style, ...rest }) => {
  const palette = usePalette();
  const [ground, tone] = disabled
    ? ['chipOff', 'onChipOff']
    : quiet
      ? ['card', 'text']
      : ['accent', 'onAccent'];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.pill, { backgroundColor: palette[ground] }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator size={20} color={palette[tone]} /> : null}
      {icon && !busy ? <Glyph name={icon} size={20} color={palette[tone]} /> : null}
      <AppText size={16} bold tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    borderRadius: 26,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default PillButton;
