import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import PillButton from '../../../components/common/PillButton';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { CAN_OPEN_SETTINGS } from '../../../device/locationAccess';
import { t } from '../../../i18n';
import { turnLocationOn } from '../../../state/acts/locating';
import { useAct, useSelect } from '../../../state/hooks';
import { EDGE, TYPE } from '../../../theme/metrics';
import SheetTitle from './SheetTitle';

const ASK = ['location_ask', 'location_allow'];
const HELP = {
  blocked: CAN_OPEN_SETTINGS ? ['location_blocked', 'location_settings'] : ['location_blocked_web'],
  switchedOff: ['location_switched_off', 'location_settings'],
};

const LocationSheet = ({ frame }) => {
  const act = useAct();
  const navigation = useNavigation();
  const [text, label] = useSelect(({ location }) => HELP[location.access] ?? ASK);
  const footer = (
    <>
      {label ? <PillButton label={t(label)} onPress={() => act(turnLocationOn)} /> : null}
      <PillButton
        look="quiet"
        label={t('choose_city')}
        onPress={() => navigation.navigate('Find')}
      />
    </>
  );
  const header = <SheetTitle>{t('location_title')}</SheetTitle>;
  return (
    <SlideUpSheet
      testID="offer-sheet"
      label={t('location_title')}
      header={header}
      footer={footer}
      {...frame}
    >
      <AppText size={TYPE.lead} tone="secondary" style={styles.text}>
        {t(text)}
      </AppText>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({ text: { paddingHorizontal: EDGE } });

export default LocationSheet;
