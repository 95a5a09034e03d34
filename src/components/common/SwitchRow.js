import { StyleSheet, Switch, View } from 'react-native';
import { SPACE, TOUCH, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Tappable from './Tappable';

/** The whole row is the switch, since a bare one is too small for a thumb. */
const SwitchRow = ({ icon, label, detail, on, ...rest }) => {
  const palette = usePalette();
  return (
    <Tappable role="switch" aria-checked={on} aria-label={label} style={styles.row} {...rest}>
      {icon}
      <View style={styles.lines}>
        <AppText size={TYPE.lead} bold>
          {label}
        </AppText>
        <AppText tone="secondary">{detail}</AppText>
      </View>
      <View aria-hidden style={styles.drawing}>
        <Switch
          value={on}
          trackColor={{ false: palette.secondary, true: palette.accent }}
          thumbColor={palette.markerEdge}
          activeThumbColor={palette.markerEdge}
        />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.cosy },
  lines: { flex: 1 },
  drawing: { pointerEvents: 'none' },
});

export default SwitchRow;
