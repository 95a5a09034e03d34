import { StyleSheet } from 'react-native';
import { isReturning, pointTitle, spoken, spokenPoint } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { showPoint } from '../../../state/acts/picking';
import { useAct } from '../../../state/hooks';
import { selectCardFix } from '../../../state/selectors/rider';
import { SPACE } from '../../../theme/metrics';
import { usePointLook } from '../../shared/usePointLook';
import { useDistanceWords } from '../useDistanceWords';
import CardHeadline from './CardHeadline';
import CardOpenButton from './CardOpenButton';
import CardPlace from './CardPlace';
import CardText from './CardText';

/** A card's face: the nearest usable point of its kind, and the button to its operator's app. */
const NearestRide = ({ point }) => {
  const act = useAct();
  const look = usePointLook(point);
  const { distance, note, line } = useDistanceWords(point, selectCardFix);
  const purpose = t(isReturning(look) ? 'nearest_return' : `nearest_${point.kind}`);

  return (
    <>
      <Tappable
        testID={`nearest-${point.kind}`}
        aria-label={spoken(purpose, spokenPoint(point, look), line)}
        onPress={() => act(showPoint, point)}
        style={styles.face}
      >
        <CardHeadline point={point} look={look} />
        <CardPlace
          distance={distance}
          name={pointTitle(point, look.provider)}
          tone={look.grey ? 'secondary' : 'text'}
        />
        <CardText tone="secondary">{note}</CardText>
      </Tappable>
      <CardOpenButton provider={look.provider} grey={look.grey} />
    </>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between', padding: SPACE.snug, paddingLeft: SPACE.cosy },
});

export default NearestRide;
