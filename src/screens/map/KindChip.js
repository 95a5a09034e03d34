import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Chip } from 'react-native-paper';
import AppText from '../../components/common/AppText';
import Glyph from '../../components/common/Glyph';
import Tappable from '../../components/common/Tappable';
import { t } from '../../i18n';
import { BOLD } from '../../theme/fonts';
import { FLOATING, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const spokenState = (kind, state, usableCount) =>
  [
    t(`kind_${kind}`),
    usableCount !== null && t('chip_usable', { count: usableCount }),
    state === 'loading' && t('searching'),
    state === 'failed' && t(`failed_${kind}`),
    state === 'uncovered' && t('uncovered'),
  ]
    .filter(Boolean)
    .join(', ');

/** `state` is undefined while the kind is off. */
const KindChip = ({ kind, state, usableCount = null, onPress }) => {
  const palette = usePalette();
  const on = state !== undefined;
  const ink = on ? palette.onChipOn : palette.onChipOff;
  // With large system text the icon gives its room to the label.
  const roomForIcon = useWindowDimensions().fontScale <= 1.1;
  const icon = () => <Glyph name={kind} size={16} color={ink} />;
  const failed = state === 'failed';
  const badgeGround = { backgroundColor: failed ? palette.bad : palette.accent };

  return (
    <Tappable
      testID={`chip-${kind}`}
      role="checkbox"
      aria-checked={on}
      aria-busy={state === 'loading'}
      aria-label={spokenState(kind, state, usableCount)}
      haptic={false}
      onPress={onPress}
      style={styles.target}
    >
      {/* Paper's own touch area is under 44 and tells a browser no state, so it only draws. */}
      <View aria-hidden style={styles.drawing}>
        <Chip
          compact
          testID={`${kind}-pill`}
          accessibilityRole="none"
          icon={roomForIcon ? icon : undefined}
          maxFontSizeMultiplier={1.35}
          style={[
            styles.chip,
            FLOATING,
            { backgroundColor: on ? palette.chipOn : palette.chipOff },
          ]}
          textStyle={[styles.label, { color: ink }]}
        >
          {t(`kind_${kind}`)}
        </Chip>
      </View>
      {state === 'loading' || failed || usableCount !== null ? (
        <View style={[styles.badge, badgeGround]}>
          {state === 'loading' ? (
            <ActivityIndicator size="small" color={palette.onAccent} style={styles.spinner} />
          ) : (
            <AppText size={12} bold tone="onAccent" allowFontScaling={false}>
              {failed ? [usableCount, '!'].join('') : usableCount}
            </AppText>
          )}
        </View>
      ) : null}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
  chip: { borderRadius: 20, borderWidth: 0 },
  label: {
    fontFamily: BOLD,
    fontSize: 13,
    flex: 1,
    textAlign: 'center',
    marginVertical: 9,
    marginLeft: 2,
    marginRight: 8,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -2,
    minWidth: 20,
    height: 20,
    borderRadius: 10,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { width: 10, height: 10, transform: [{ scale: 0.6 }] },
});

export default KindChip;
