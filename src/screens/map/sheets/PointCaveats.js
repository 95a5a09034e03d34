import { useMemo } from 'react';
import AppText from '../../../components/common/AppText';
import { dataTimeText, dotted } from '../../../components/common/pointText';
import { localName, t } from '../../../i18n';
import { useFrom } from '../../../state/AppStateProvider';
import { TYPE } from '../../../theme/metrics';

const NOTES = { scooter: 'scooter_note', car: 'garage_note' };

/** The operators that a garage reply was asked for, and holds nothing of. */
const leftOutOf = ({ providers, points }) =>
  providers.filter(({ id }) => !points.some(({ providerId }) => providerId === id));

/** When the data is from, and what it does not tell. */
const PointCaveats = ({ point, grey }) => {
  const { kind, feedKey, frozen } = point;
  const batch = useFrom('result', ({ batches }) => batches.find(({ key }) => key === feedKey));
  const leftOut = useMemo(() => (kind === 'car' && batch ? leftOutOf(batch) : []), [kind, batch]);
  const lines = [
    dotted(dataTimeText(point), grey && !frozen && t('old_data')),
    NOTES[kind] && t(NOTES[kind]),
    ...leftOut.map((provider) => t('left_out', { name: localName(provider) })),
  ];
  return lines.filter(Boolean).map((line) => (
    <AppText key={line} size={TYPE.small} tone="secondary">
      {line}
    </AppText>
  ));
};

export default PointCaveats;
