import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { CORNER, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

const coloursOf = ({ state, count, grey }) => {
  if (state === 'loading') return ['accent', 'onAccent'];
  if (count === null) return ['bad', 'onAccent'];
  return grey ? ['staleFill', 'markerEdge'] : ['accent', 'onAccent'];
};

/** In a chip's corner: how many are usable, a spinner, or "!" for a failure that left no count. */
const ChipBadge = ({ state, count, grey }) => {
  const palette = usePalette();
  if (count === null && state !== 'loading' && state !== 'failed') return null;
  const [ground, tone] = coloursOf({ state, count, grey });
  return (
    <View testID="chip-badge" style={[styles.badge, { backgroundColor: palette[ground] }]}>
      {state === 'loading' ? (
        <ActivityIndicator size="small" color={palette[tone]} style={styles.spinner} />
      ) : (
        <AppText size={TYPE.small} bold tone={tone} allowFontScaling={false}>
          {count ?? '!'}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -2,
    minWidth: 20,
    height: 20,
    borderRadius: CORNER.pill,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { width: 10, height: 10, transform: [{ scale: 0.6 }] },
});

export default ChipBadge;
