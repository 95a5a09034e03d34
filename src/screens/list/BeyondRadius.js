import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { radiusText } from '../../components/common/pointText';
import { t } from '../../i18n';
import { useResult, useSelectParts } from '../../state/hooks';
import { selectResult } from '../../state/selectors/result';
import { CORNER, EDGE, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import BeyondRow from './BeyondRow';

/** For each kind with nothing usable inside the radius, the nearest point outside it. */
const BeyondRadius = ({ onShow }) => {
  const palette = usePalette();
  const points = useSelectParts((state) => selectResult(state).beyond);
  const radiusM = useResult(({ query }) => query.radiusM);
  return points.length === 0 ? null : (
    <View style={[styles.card, { backgroundColor: palette.raised }]}>
      <AppText size={TYPE.small} bold tone="secondary" role="heading" style={styles.heading}>
        {t('beyond_radius', { radius: radiusText(radiusM) })}
      </AppText>
      {points.map((point) => (
        <BeyondRow key={point.id} point={point} onShow={onShow} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { margin: SPACE.snug, borderRadius: CORNER.card },
  heading: { paddingHorizontal: EDGE, paddingTop: SPACE.cosy },
});

export default BeyondRadius;
