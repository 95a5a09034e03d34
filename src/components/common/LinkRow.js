import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE, TOUCH, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** A row that leads somewhere else. */
const LinkRow = ({
  leading,
  label,
  detail,
  icon = 'chevron-forward',
  busy = false,
  style,
  ...rest
}) => {
  const palette = usePalette();
  return (
    <Tappable aria-busy={busy} style={[styles.row, style]} {...rest}>
      {leading}
      <View style={styles.lines}>
        <AppText size={TYPE.lead} bold>
          {label}
        </AppText>
        {detail ? (
          <AppText size={TYPE.small} tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {busy ? (
        <ActivityIndicator size={20} color={palette.text} />
      ) : (
        <Glyph name={icon} size={20} color={palette.secondary} />
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  lines: { flex: 1 },
});

export default LinkRow;
