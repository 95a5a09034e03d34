import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { pointTitle, spoken, spokenPoint } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { showPoint } from '../../../state/acts/picking';
import { useApp } from '../../../state/AppStateProvider';
import { SPACE, TYPE } from '../../../theme/metrics';
import { usePointLook } from '../../shared/usePointLook';
import CardHeadline from './CardHeadline';
import CardOpenButton from './CardOpenButton';
import CardText from './CardText';
import { useDistanceWords } from '../useDistanceWords';

/** A card's face: the nearest usable point of its kind, and the button to its operator's app. */
const NearestRide = ({ point }) => {
  const app = useApp();
  const { provider, grey } = usePointLook()(point);
  const { distance, note, line } = useDistanceWords(point);
  const tone = grey ? 'secondary' : 'text';

  return (
    <>
      <Tappable
        testID={`nearest-${point.kind}`}
        aria-label={spoken(t(`nearest_${point.kind}`), spokenPoint(point, provider, grey), line)}
        onPress={() => showPoint(app, point)}
        style={styles.face}
      >
        <CardHeadline point={point} provider={provider} grey={grey} />
        <CardText tone={tone} size={TYPE.chip}>
          <CardText bold tone={tone} size={TYPE.chip}>
            {distance ? `${distance} ` : ''}
          </CardText>
          {pointTitle(point, provider)}
        </CardText>
        <CardText tone="secondary">{note}</CardText>
      </Tappable>
      <CardOpenButton provider={provider} grey={grey} />
    </>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between', padding: SPACE.snug, paddingLeft: SPACE.cosy },
});

export default memo(NearestRide);
