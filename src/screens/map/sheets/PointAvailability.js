import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import BatteryGauge from '../../../components/common/BatteryGauge';
import {
  detailText,
  figureText,
  isReturning,
  shortfallText,
} from '../../../components/common/pointText';
import { t } from '../../../i18n';
import { CORNER, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

// Seoul's dock count is a total, so no station is ever called full.
const remarkOn = (point, look) => {
  if (point.availableCount === 0) return t('empty_station');
  return isReturning(look) ? t('can_return') : shortfallText(point, look);
};

const PointAvailability = ({ point, look }) => {
  const { grey } = look;
  const remark = remarkOn(point, look);
  const palette = usePalette();
  const detail = detailText(point);
  if (point.kind === 'car') return detail ? <AppText size={TYPE.lead}>{detail}</AppText> : null;
  const signal = grey ? palette.staleFill : point.usable ? palette.good : palette.bad;
  return (
    <View style={[styles.panel, { backgroundColor: palette.raised }]}>
      <View style={[styles.dot, { backgroundColor: signal }]} />
      <View style={styles.text}>
        <AppText size={TYPE.lead} tone="secondary">
          <AppText size={TYPE.figure} bold tone={grey ? 'secondary' : 'text'}>
            {figureText(point)}
          </AppText>
          {detail ? ` · ${detail}` : ''}
        </AppText>
        {remark ? (
          <AppText size={TYPE.chip} tone="secondary">
            {remark}
          </AppText>
        ) : null}
      </View>
      {point.batteryPct === null ? null : (
        <BatteryGauge point={point} grey={grey} style={styles.gauge} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingVertical: SPACE.snug,
    paddingHorizontal: SPACE.cosy,
    borderRadius: CORNER.card,
  },
  dot: { width: 10, height: 10, borderRadius: CORNER.pill },
  text: { flexShrink: 1 },
  gauge: { flex: 1, minWidth: 48, marginLeft: SPACE.tight },
});

export default PointAvailability;
