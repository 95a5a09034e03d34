import { spoken } from '../../components/common/pointText';
import SmallPill from '../../components/common/SmallPill';
import { localName } from '../../i18n';
import { openOperator } from '../../state/acts/handingOff';
import { useAct } from '../../state/hooks';
import { describeHandOff } from './handOffText';

/** Opens the app of an operator that has no point to show. */
const OperatorLink = ({ provider, gold = false }) => {
  const act = useAct();
  const { icon, disabled, label, caption } = describeHandOff(provider);
  return (
    <SmallPill
      testID={`open-operator-${provider.id}`}
      flat
      gold={gold ? !disabled : false}
      icon={icon}
      label={localName(provider)}
      aria-label={spoken(label, caption ?? localName(provider))}
      disabled={disabled}
      onPress={() => act(openOperator, provider)}
    />
  );
};

export default OperatorLink;
