import NothingHere from '../../components/common/NothingHere';
import { t } from '../../i18n';
import { useResult, useSelect } from '../../state/hooks';
import { selectLeftOut } from '../../state/selectors/gaps';
import { canRetry, noDataText, troubleText } from '../shared/resultText';
import { useEmptiness } from '../shared/useEmptiness';

const hasGoneWrong = (result) =>
  !['ok', 'loading'].includes(result.status) || noDataText(result) !== '';

/** The empty list. Neither a failure nor missing data is ever put as "no rides". */
const NoRides = ({ onRetry, onBack }) => {
  const trouble = useResult(troubleText);
  const wrong = useResult(hasGoneWrong);
  const outOfQuota = useResult((result) => result.failures.length > 0 && !canRetry(result));
  const searching = useResult((result) => result.searching);
  const hasRowsAbove = useResult(({ beyond }) => beyond.length > 0);
  const hasNotesAbove = useSelect((state) => selectLeftOut(state).length > 0);
  const emptiness = useEmptiness(onBack);
  if (!wrong && emptiness?.reason === 'leftOut') return null;

  const icon = wrong ? 'cloud-offline-outline' : 'search';
  const actions = wrong ? [{ label: t('retry'), onPress: onRetry }] : emptiness?.actions;
  return (
    <NothingHere
      icon={hasRowsAbove || hasNotesAbove ? null : icon}
      title={trouble || emptiness?.text}
      wrong={wrong}
      actions={searching || outOfQuota ? [] : actions}
    />
  );
};

export default NoRides;
