import PillButton from '../../../components/common/PillButton';
import { dotted, figureText, pointTitle, spoken } from '../../../components/common/pointText';
import { DEFAULT_MINIMUMS } from '../../../domain/mobilityPoint';
import { t } from '../../../i18n';
import { showPoint } from '../../../state/acts/picking';
import { useAct } from '../../../state/hooks';
import { selectSheetFix } from '../../../state/selectors/sheet';
import { usePointLook } from '../../shared/usePointLook';
import { useDistanceWords } from '../useDistanceWords';

const titleOf = (kind, minimum) =>
  kind === 'car' || minimum <= DEFAULT_MINIMUMS[kind]
    ? t(`offer_${kind}`)
    : t(`offer_enough_${kind}`, { minimum });

/** Leads from a point that cannot be used to the nearest that can. */
const UsableOffer = ({ offered, picked }) => {
  const act = useAct();
  const { provider, grey, minimum } = usePointLook(offered);
  const { distance, note } = useDistanceWords(offered, selectSheetFix, picked);
  const label = dotted(titleOf(offered.kind, minimum), distance);
  const detail = dotted(
    figureText(offered),
    grey && t('old_data'),
    note,
    pointTitle(offered, provider),
  );
  return (
    <PillButton
      testID="usable-offer"
      label={label}
      detail={detail}
      aria-label={spoken(label, detail)}
      onPress={() => act(showPoint, offered)}
    />
  );
};

export default UsableOffer;
