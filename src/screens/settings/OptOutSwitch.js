import { StyleSheet, Switch, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Tappable from '../../components/common/Tappable';
import { t } from '../../i18n';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

/** The whole row is the switch, since a bare one is too small for a thumb. */
const OptOutSwitch = () => {
  const palette = usePalette();
  const optedOut = useFrom('preferences', ({ prefs }) => prefs.analyticsOptOut);
  const { preferences } = useApp();
  return (
    <Tappable
      role="switch"
      aria-checked={optedOut}
      aria-label={t('opt_out')}
      onPress={() => preferences.change({ analyticsOptOut: !optedOut })}
      style={styles.row}
    >
      <View style={styles.lines}>
        <AppText size={TYPE.lead} bold>
          {t('opt_out')}
        </AppText>
        <AppText tone="secondary">{t('opt_out_detail')}</AppText>
      </View>
      <View aria-hidden style={styles.drawing}>
        <Switch
          value={optedOut}
          trackColor={{ false: palette.secondary, true: palette.accent }}
          thumbColor={palette.markerEdge}
          activeThumbColor={palette.markerEdge}
        />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.roomy },
  lines: { flex: 1 },
  drawing: { pointerEvents: 'none' },
});

export default OptOutSwitch;
