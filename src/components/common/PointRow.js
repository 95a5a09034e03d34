import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../domain/distance';
import { localName } from '../../i18n';
import { EDGE } from '../../theme/metrics';
import AppText from './AppText';
import { availabilityText, dataTimeText, isGrey, pointTitle, spokenPoint } from './pointText';
import ServiceIcon from './ServiceIcon';
import Tappable from './Tappable';

const PointRow = ({ point, provider, onPress, testID }) => {
  const distance = formatDistance(point.distanceM);
  const tone = point.usable && !isGrey(point) ? 'text' : 'secondary';
  const detail = [availabilityText(point), point.name && localName(provider)].filter(Boolean);
  return (
    <Tappable
      testID={testID}
      aria-label={`${spokenPoint(point, provider)}, ${distance}`}
      onPress={() => onPress(point, provider)}
      style={styles.row}
    >
      <ServiceIcon provider={provider} grey={tone !== 'text'} />
      <View style={styles.lines}>
        <AppText size={16} bold tone={tone} numberOfLines={2}>
          {pointTitle(point, provider)}
        </AppText>
        <AppText tone="secondary" numberOfLines={2}>
          {detail.join(' · ')}
        </AppText>
        {point.frozen ? (
          <AppText size={12} tone="secondary">
            {dataTimeText(point)}
          </AppText>
        ) : null}
      </View>
      <AppText size={16} bold tone={tone}>
        {distance}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: EDGE,
    paddingVertical: 12,
  },
  lines: { flex: 1 },
});

export default memo(PointRow);
