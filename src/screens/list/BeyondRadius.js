import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import PointRow from '../../components/common/PointRow';
import { distanceText, radiusText } from '../../components/common/pointText';
import { t } from '../../i18n';
import { useFrom } from '../../state/AppStateProvider';
import { CORNER, EDGE, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { usePointLook } from '../shared/usePointLook';

/** For each kind with nothing usable inside the radius, the nearest point outside it. */
const BeyondRadius = ({ onShow }) => {
  const palette = usePalette();
  const lookOf = usePointLook();
  const points = useFrom('result', ({ beyond }) => beyond);
  const radiusM = useFrom('result', ({ query }) => query.radiusM);
  return points.length === 0 ? null : (
    <View style={[styles.card, { backgroundColor: palette.raised }]}>
      <AppText size={TYPE.small} bold tone="secondary" role="heading" style={styles.heading}>
        {t('beyond_radius', { radius: radiusText(radiusM) })}
      </AppText>
      {points.map((point) => (
        <PointRow
          key={point.id}
          testID={`beyond-${point.kind}`}
          point={point}
          {...lookOf(point)}
          distance={distanceText(point.distanceM)}
          hint={t('map')}
          onPress={onShow}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { margin: SPACE.snug, borderRadius: CORNER.card },
  heading: { paddingHorizontal: EDGE, paddingTop: SPACE.cosy },
});

export default BeyondRadius;
