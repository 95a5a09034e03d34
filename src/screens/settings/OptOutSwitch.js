import SwitchRow from '../../components/common/SwitchRow';
import { t } from '../../i18n';
import { setOptOut } from '../../state/acts/usage';
import { useAct, useSelect } from '../../state/hooks';

const OptOutSwitch = () => {
  const act = useAct();
  const optedOut = useSelect(({ prefs }) => prefs.analyticsOptOut);
  return (
    <SwitchRow
      label={t('opt_out')}
      detail={t('opt_out_detail')}
      on={optedOut}
      onPress={() => act(setOptOut, !optedOut)}
    />
  );
};

export default OptOutSwitch;
