import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { EDGE, SPACE, TOUCH, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import BatteryGauge from './BatteryGauge';
import Glyph from './Glyph';
import OperatorIcon from './OperatorIcon';
import {
  dataTimeText,
  detailText,
  figureText,
  shortfallText,
  spoken,
  spokenPoint,
} from './pointText';
import Tappable from './Tappable';

export const ROW_HEIGHT = 76;

/** `hint` stands under the distance. With `onShow`, the row has a pin that shows it on the map. */
const PointRow = ({ point, look, distance, hint, onShow, ...rest }) => {
  const palette = usePalette();
  const { provider, grey } = look;
  const tone = point.usable && !grey ? 'text' : 'secondary';
  // The icon names the operator.
  const title = point.name ?? t(`kind_${point.kind}`);
  const figure = figureText(point);
  const detail = point.frozen
    ? dataTimeText(point)
    : (shortfallText(point, look) ?? detailText(point));
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={spoken(spokenPoint(point, look), distance, hint)}
        meaning={point.id}
        style={[styles.row, styles.main, onShow ? styles.beforePin : null]}
        {...rest}
      >
        <OperatorIcon provider={provider} grey={tone !== 'text'} />
        <View style={styles.lines}>
          <AppText size={TYPE.lead} bold tone={tone} numberOfLines={2}>
            {title}
          </AppText>
          <AppText tone="secondary" numberOfLines={2}>
            {figure ? (
              <AppText bold tone={tone}>
                {figure}
              </AppText>
            ) : null}
            {figure && detail ? ` · ${detail}` : detail}
          </AppText>
          {point.batteryPct === null ? null : (
            <BatteryGauge point={point} grey={grey} style={styles.gauge} />
          )}
        </View>
        <View style={styles.end}>
          <AppText tone={tone}>{distance}</AppText>
          {hint ? (
            <AppText size={TYPE.small} tone="secondary">
              {hint}
            </AppText>
          ) : null}
        </View>
      </Tappable>
      {onShow ? (
        <Tappable
          testID={`show-${point.id}`}
          aria-label={t('show_on_map', { name: title })}
          meaning={point.id}
          onPress={onShow}
          style={styles.pin}
        >
          <Glyph name="location-outline" size={22} color={palette.text} />
        </Tappable>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    gap: SPACE.cosy,
    paddingHorizontal: EDGE,
    paddingVertical: SPACE.snug,
  },
  beforePin: { paddingRight: SPACE.tight },
  lines: { flex: 1 },
  gauge: { width: 96, marginTop: SPACE.tight },
  end: { alignItems: 'flex-end' },
  pin: {
    width: TOUCH,
    height: TOUCH,
    marginRight: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PointRow;
