import NoticeBanner from '../../components/common/NoticeBanner';
import { isInKorea } from '../../domain/korea';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { isLocationOff } from '../../state/rider';
import { offlineText } from '../resultText';

const locationNotice = (state) => {
  if (isLocationOff(state)) return 'location_off';
  if (!state.fix) return state.fixOverdue ? 'finding_you' : null;
  return state.fix.approximate ? 'approximate' : null;
};

const MapNotices = () => {
  const { goToSeoul } = useActions();
  const missing = useModel(({ missingSettings }) => missingSettings.join(', '));
  const offline = useModel(({ result }) =>
    result.status === 'offline' ? offlineText(result) : null,
  );
  const abroad = useModel(({ result }) => !isInKorea(result.query.centre));
  const location = useModel(locationNotice);
  return (
    <>
      {missing ? <NoticeBanner text={t('missing_settings', { names: missing })} /> : null}
      {offline ? <NoticeBanner text={offline} /> : null}
      {abroad ? <NoticeBanner text={t('outside_korea')} onPress={goToSeoul} /> : null}
      {location ? <NoticeBanner text={t(location)} /> : null}
    </>
  );
};

export default MapNotices;
