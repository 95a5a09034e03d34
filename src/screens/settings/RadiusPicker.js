import ChoicePills from '../../components/common/ChoicePills';
import { radiusText } from '../../components/common/pointText';
import { RADIUS_CHOICES_M } from '../../domain/userPrefs';
import { t } from '../../i18n';
import { setRadius } from '../../state/acts/searching';
import { useAct, useSelect } from '../../state/hooks';

const RadiusPicker = () => {
  const act = useAct();
  const radiusM = useSelect(({ prefs }) => prefs.radiusM);
  return (
    <ChoicePills
      label={t('settings_radius')}
      ground="hairline"
      choices={RADIUS_CHOICES_M.map((value) => ({ value, label: radiusText(value) }))}
      chosen={radiusM}
      onChoose={(choice) => act(setRadius, choice)}
    />
  );
};

export default RadiusPicker;
