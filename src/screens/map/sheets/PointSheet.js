import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { pointTitle } from '../../../components/common/pointText';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { t } from '../../../i18n';
import { useResult, useSelect } from '../../../state/hooks';
import { selectSelected } from '../../../state/selectors/sheet';
import { EDGE, SPACE, TYPE } from '../../../theme/metrics';
import { usePointLook } from '../../shared/usePointLook';
import MoreNearby from './MoreNearby';
import PointActions from './PointActions';
import PointAvailability from './PointAvailability';
import PointCaveats from './PointCaveats';
import PointDistance from './PointDistance';
import PointHeader from './PointHeader';

/** Why a point is not in the data. One picked by name may only be waiting for its feed. */
const absenceOf = ({ feeds }, { kind, providerId }) => {
  const own = feeds.filter(({ providers }) => providers.some(({ id }) => id === providerId));
  if (own.every(({ points }) => points)) return kind === 'scooter' ? 'gone_scooter' : 'gone_place';
  return own.some(({ loading }) => loading) ? 'searching' : `failed_${kind}`;
};

const PointSheet = ({ sheet, frame }) => {
  const listed = useSelect(selectSelected);
  const point = listed ?? sheet.point;
  const look = usePointLook(point);
  const absence = useResult((result) => !listed && absenceOf(result, point));
  const { provider, grey } = look;

  return (
    <SlideUpSheet
      testID="point-sheet"
      label={pointTitle(point, provider)}
      header={<PointHeader point={point} provider={provider} grey={!listed || grey} />}
      footer={<PointActions point={point} provider={provider} />}
      {...frame}
    >
      <View style={styles.body}>
        {listed ? (
          <PointAvailability point={point} look={look} />
        ) : (
          <AppText size={TYPE.lead}>{t(absence)}</AppText>
        )}
        <View>
          <PointDistance point={point} />
          {listed ? <PointCaveats point={point} grey={grey} /> : null}
        </View>
        {listed && !sheet.back ? <MoreNearby point={point} sheet={sheet} /> : null}
      </View>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({
  body: { paddingHorizontal: EDGE, paddingTop: SPACE.tight, gap: SPACE.snug },
});

export default PointSheet;
