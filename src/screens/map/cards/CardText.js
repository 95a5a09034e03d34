import AppText from '../../../components/common/AppText';
import { TYPE } from '../../../theme/metrics';
import { CARD_TEXT_GROWTH } from '../controls/footLayout';

/** A card's height is fixed, so its text keeps to its lines and grows only as far as the card does. */
const CardText = (props) => (
  <AppText
    size={TYPE.small}
    numberOfLines={1}
    maxFontSizeMultiplier={CARD_TEXT_GROWTH}
    {...props}
  />
);

export default CardText;
