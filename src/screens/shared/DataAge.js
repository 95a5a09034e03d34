import SmallPill from '../../components/common/SmallPill';
import { t } from '../../i18n';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { refreshFor } from '../../state/refreshPolicy';
import { ageText } from './resultText';

/** How old the points on screen are, once they are past their freshness. A tap refreshes them. */
const DataAge = ({ flat }) => {
  const app = useApp();
  const minutes = useFrom('result', ({ ageMinutes }) => ageMinutes);
  const fetching = useFrom('result', (result) => result.fetching);
  if (minutes === null) return null;
  const age = ageText(minutes);
  return (
    <SmallPill
      testID="data-age"
      flat={flat}
      icon="refresh"
      label={age}
      aria-label={`${age}, ${t('refresh')}`}
      busy={fetching}
      onPress={() => refreshFor(app, 'ageTap')}
    />
  );
};

export default DataAge;
