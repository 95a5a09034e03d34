import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import OperatorIcon from '../../../components/common/OperatorIcon';
import { batteryFigure } from '../../../components/common/pointText';
import { localName, t } from '../../../i18n';
import { SPACE, TYPE } from '../../../theme/metrics';
import { OPEN_BUTTON } from './CardOpenButton';
import CardText from './CardText';

/** The figure that decides, and its unit. A garage has none, so its operator stands there. */
const headline = (point, provider) => {
  if (point.kind === 'car') return [localName(provider), ''];
  if (point.kind === 'scooter') return [batteryFigure(point), ''];
  return [point.availableCount, t('bike_unit', { count: point.availableCount })];
};

const CardHeadline = ({ point, provider, grey }) => {
  const [figure, unit] = headline(point, provider);
  const type = { bold: true, tone: grey ? 'secondary' : 'text', adjustsFontSizeToFit: true };
  return (
    <View style={styles.head}>
      <OperatorIcon provider={provider} grey={grey} small />
      <CardText
        {...type}
        size={point.kind === 'car' ? TYPE.lead : TYPE.heading}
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

export default memo(CardHeadline);
