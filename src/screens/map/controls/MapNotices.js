import NoticeBanner from '../../../components/common/NoticeBanner';
import { t } from '../../../i18n';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { isLocationOff } from '../../../state/stores/location';
import { offlineText } from '../../shared/resultText';
import SlowSignalNotice from '../../shared/SlowSignalNotice';

const locationNotice = (location) => {
  if (isLocationOff(location)) return 'location_off';
  if (!location.fix) return location.fixOverdue ? 'finding_you' : null;
  return location.fix.approximate ? 'approximate' : null;
};

const MapNotices = () => {
  const app = useApp();
  const missing = app.services.missingSettings.join(', ');
  const offline = useFrom('result', (result) => result.status === 'offline' && offlineText(result));
  const location = useFrom('location', locationNotice);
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
