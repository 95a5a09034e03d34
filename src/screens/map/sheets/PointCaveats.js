import AppText from '../../../components/common/AppText';
import { dataTimeText, dotted } from '../../../components/common/pointText';
import { t } from '../../../i18n';
import { useSelect } from '../../../state/hooks';
import { selectLeftOut } from '../../../state/selectors/gaps';
import { TYPE } from '../../../theme/metrics';
import { leftOutText } from '../../shared/resultText';

const NOTES = { scooter: 'scooter_note', car: 'garage_note' };

/** When the data is from, and what it does not tell. */
const PointCaveats = ({ point, grey }) => {
  const { kind, frozen } = point;
  const leftOut = useSelect(selectLeftOut);
  // Read again as time passes, since after midnight it needs its day.
  const dataTime = useSelect(() => dataTimeText(point));
  const lines = [
    dotted(dataTime, grey && !frozen && t('old_data')),
    NOTES[kind] && t(NOTES[kind]),
    kind === 'car' && leftOut.length > 0 && leftOutText(leftOut),
  ];
  return lines.filter(Boolean).map((line) => (
    <AppText key={line} size={TYPE.small} tone="secondary">
      {line}
    </AppText>
  ));
};

export default PointCaveats;
