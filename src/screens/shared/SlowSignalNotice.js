import NoticeBanner from '../../components/common/NoticeBanner';
import { t } from '../../i18n';
import { useResult } from '../../state/hooks';
import { useLasted } from './useLasted';

// The portal usually takes about three seconds.
const SLOW_AFTER_MS = 4000;

const SlowSignalNotice = () => {
  const waiting = useResult(({ fetching, status }) => fetching && status !== 'offline');
  return useLasted(waiting, SLOW_AFTER_MS) ? <NoticeBanner quiet text={t('slow_signal')} /> : null;
};

export default SlowSignalNotice;
