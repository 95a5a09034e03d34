import NothingHere from '../../components/common/NothingHere';
import { t } from '../../i18n';
import { useFrom } from '../../state/AppStateProvider';
import { noDataText, resultSummary } from '../shared/resultText';
import { useWayOn } from '../shared/useWayOn';

const hasGoneWrong = (result) =>
  !['ok', 'loading'].includes(result.status) || noDataText(result) !== '';

const NoRides = ({ onRetry, onBack }) => {
  const title = useFrom('result', resultSummary);
  const wrong = useFrom('result', hasGoneWrong);
  const searching = useFrom('result', (result) => result.searching);
  const wayOn = useWayOn();
  const goOn = () => {
    if (wayOn.leadsToMap) onBack();
    wayOn.run();
  };
  const action = wrong ? { label: t('retry'), run: onRetry } : wayOn && { ...wayOn, run: goOn };
  return (
    <NothingHere
      icon={wrong ? 'cloud-offline-outline' : 'search'}
      title={title}
      wrong={wrong}
      action={searching ? null : action}
    />
  );
};

export default NoRides;
