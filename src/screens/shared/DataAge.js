import { dotted } from '../../components/common/pointText';
import SmallPill from '../../components/common/SmallPill';
import { t } from '../../i18n';
import { retry } from '../../state/acts/refreshing';
import { useAct, useResult } from '../../state/hooks';
import { ageText } from './resultText';

const labelOf = ({ ageMinutes, oldKinds }) =>
  ageMinutes === null
    ? null
    : dotted(oldKinds?.map((kind) => t(`short_${kind}`)).join(', '), ageText(ageMinutes));

/** How old the points on screen are, once they are past their freshness. A tap refreshes them. */
const DataAge = ({ flat }) => {
  const act = useAct();
  const label = useResult(labelOf);
  const busy = useResult(({ feeds }) => feeds.some(({ fetching, queued }) => fetching || queued));
  return label ? (
    <SmallPill
      testID="data-age"
      flat={flat}
      icon="refresh"
      label={label}
      aria-label={`${label}, ${t('refresh')}`}
      busy={busy}
      onPress={() => act(retry)}
    />
  ) : null;
};

export default DataAge;
