import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { spoken } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { CORNER, TOUCH, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import KindPill from './KindPill';

const spokenState = (kind, state, usableCount) =>
  spoken(
    t(`kind_${kind}`),
    usableCount !== null && t(`usable_${kind}`, { count: usableCount }),
    state === 'loading' && t('searching'),
    state === 'failed' && t(`failed_${kind}`),
    state === 'uncovered' && t('uncovered'),
    state === 'noData' && t('no_data'),
  );

/** `state` is undefined while the kind is off. */
const KindChip = ({ kind, state, usableCount = null, onToggle }) => {
  const palette = usePalette();
  const on = state !== undefined;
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
      onPress={() => onToggle(kind)}
      style={styles.target}
    >
      <KindPill kind={kind} on={on} />
      {state === 'loading' || failed || usableCount !== null ? (
        <View style={[styles.badge, badgeGround]}>
          {state === 'loading' ? (
            <ActivityIndicator size="small" color={palette.onAccent} style={styles.spinner} />
          ) : (
            <AppText size={TYPE.small} bold tone="onAccent" allowFontScaling={false}>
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
  badge: {
    position: 'absolute',
    top: -6,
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

export default memo(KindChip);
