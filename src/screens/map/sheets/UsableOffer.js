import PillButton from '../../../components/common/PillButton';
import { dotted, figureText, pointTitle, spoken } from '../../../components/common/pointText';
import { t } from '../../../i18n';
import { showPoint } from '../../../state/acts/picking';
import { useApp } from '../../../state/AppStateProvider';
import { usePointLook } from '../../shared/usePointLook';
import { useDistanceWords } from '../useDistanceWords';

/** Leads from a point that cannot be used to the nearest that can. */
const UsableOffer = ({ offered, picked }) => {
  const app = useApp();
  const { provider, grey } = usePointLook()(offered);
  const { distance, note } = useDistanceWords(offered, picked);
  const label = dotted(t(`offer_${offered.kind}`), distance);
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
      onPress={() => showPoint(app, offered)}
    />
  );
};

export default UsableOffer;
