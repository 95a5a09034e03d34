import { StyleSheet, View } from 'react-native';
import OperatorIcon from '../../../components/common/OperatorIcon';
import { batteryFigure, isReturning } from '../../../components/common/pointText';
import { localName, t } from '../../../i18n';
import { SPACE, TYPE } from '../../../theme/metrics';
import { OPEN_BUTTON } from './CardOpenButton';
import CardText from './CardText';

/** The figure that decides, and its unit. A garage has none, so its operator stands there. */
const headline = (point, look) => {
  if (isReturning(look)) return [t('return_here'), ''];
  if (point.kind === 'car') return [localName(look.provider), ''];
  if (point.kind === 'scooter') return [batteryFigure(point), ''];
  return [point.availableCount, t('bike_unit', { count: point.availableCount })];
};

const CardHeadline = ({ point, look }) => {
  const { provider, grey } = look;
  const [figure, unit] = headline(point, look);
  const type = { bold: true, tone: grey ? 'secondary' : 'text', adjustsFontSizeToFit: true };
  return (
    <View style={styles.head}>
      <OperatorIcon provider={provider} grey={grey} small />
      <CardText
        {...type}
        size={point.kind === 'car' || isReturning(look) ? TYPE.lead : TYPE.heading}
        style={styles.figure}
      >
        {figure}
        {unit ? <CardText {...type}>{unit}</CardText> : null}
      </CardText>
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    height: OPEN_BUTTON.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginLeft: -SPACE.tight,
    marginRight: OPEN_BUTTON.width,
  },
  figure: { flexShrink: 1 },
});

export default CardHeadline;
