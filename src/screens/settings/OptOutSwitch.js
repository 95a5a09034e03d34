import { StyleSheet, Switch, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Tappable from '../../components/common/Tappable';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { usePalette } from '../../theme/palette';

/** The whole row is the switch, since a bare one is too small for a thumb. */
const OptOutSwitch = () => {
  const palette = usePalette();
  const optedOut = useModel(({ prefs }) => prefs.analyticsOptOut);
  const { setAnalyticsOptOut } = useActions();
  return (
    <Tappable
      role="switch"
      aria-checked={optedOut}
      aria-label={t('opt_out')}
      onPress={() => setAnalyticsOptOut(!optedOut)}
      style={styles.row}
    >
      <View style={styles.lines}>
        <AppText size={16} bold>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  lines: { flex: 1 },
  drawing: { pointerEvents: 'none' },
});

export default OptOutSwitch;
