import NoticeBanner from '../../../components/common/NoticeBanner';
import { FIX_WAIT_MS } from '../../../state/acts/awaitingFix';
import { t } from '../../../i18n';
import { useResult, useSelect } from '../../../state/hooks';
import { selectFix, selectFixless, selectLocationOff } from '../../../state/selectors/basics';
import { offlineText } from '../../shared/resultText';
import SlowSignalNotice from '../../shared/SlowSignalNotice';
import { useLasted } from '../../shared/useLasted';

const locationNotice = (state, longFixless) => {
  if (selectLocationOff(state)) return 'location_off';
  if (selectFix(state)) return selectFix(state).approximate ? 'approximate' : null;
  return longFixless || state.fixWait.purpose === 'recentre' ? 'finding_you' : null;
};

const MapNotices = () => {
  const missing = useSelect(({ services }) => services.missingSettings).join(', ');
  const offline = useResult((result) => result.status === 'offline' && offlineText(result));
  const longFixless = useLasted(useSelect(selectFixless), FIX_WAIT_MS);
  const location = useSelect((state) => locationNotice(state, longFixless));
  return (
    <>
      {missing ? <NoticeBanner text={t('missing_settings', { names: missing })} /> : null}
      {offline ? <NoticeBanner text={offline} /> : null}
      <SlowSignalNotice />
      {location ? <NoticeBanner quiet text={t(location)} /> : null}
    </>
  );
};

export default MapNotices;
