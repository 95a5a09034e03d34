import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

export const PILL_HEIGHT = 52;

// The ground and the ink of each look.
const LOOKS = {
  gold: ['accent', 'onAccent'],
  card: ['card', 'text'],
  quiet: ['chipOff', 'text'],
  off: ['chipOff', 'onChipOff'],
};

const PillButton = ({
  label,
  detail,
  icon,
  look = 'gold',
  busy = false,
  lines,
  style,
  ...rest
}) => {
  const palette = usePalette();
  const [ground, tone] = LOOKS[rest.disabled ? 'off' : look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      style={[styles.pill, { backgroundColor: palette[ground] }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator size={20} color={palette[tone]} /> : null}
      {icon && !busy ? <Glyph name={icon} size={20} color={palette[tone]} /> : null}
      <AppText
        size={TYPE.lead}
        bold
        tone={tone}
        numberOfLines={detail ? 3 : lines}
        adjustsFontSizeToFit={lines === 1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
        {detail ? (
          <AppText size={TYPE.small} tone={tone}>
            {`\n${detail}`}
          </AppText>
        ) : null}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    borderRadius: PILL_HEIGHT / 2,
    paddingVertical: SPACE.tight,
    paddingHorizontal: SPACE.roomy,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.snug,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default PillButton;
