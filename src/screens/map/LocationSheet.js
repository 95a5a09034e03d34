import { CAN_OPEN_SETTINGS } from '../../device/locationAccess';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import OfferSheet from './OfferSheet';

const ASK = ['location_ask', 'location_allow'];
const HELP = {
  unasked: ASK,
  askable: ASK,
  blocked: CAN_OPEN_SETTINGS ? ['location_blocked', 'location_settings'] : ['location_blocked_web'],
  switchedOff: ['location_switched_off', 'location_settings'],
};

const LocationSheet = () => {
  const help = useModel(({ access }) => HELP[access]);
  const { turnLocationOn } = useActions();
  if (!help) return null;
  const [text, label] = help;
  const button = label && { label: t(label), onPress: turnLocationOn };
  return <OfferSheet title={t('location_title')} text={t(text)} button={button} />;
};

export default LocationSheet;
