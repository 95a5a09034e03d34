import { View } from 'react-native';
import OperatorIcon from '../../../components/common/OperatorIcon';
import { dotted, spoken } from '../../../components/common/pointText';
import SwitchRow from '../../../components/common/SwitchRow';
import { formatDate, localName, t } from '../../../i18n';
import { toggleOperator } from '../../../state/acts/filtering';
import { useAct } from '../../../state/hooks';
import NoteRow from '../../shared/NoteRow';
import OperatorLink from '../../shared/OperatorLink';

const detailOf = ({ provider, standing, usableCount, old }) => {
  if (standing === 'frozen')
    return t('frozen_since', { date: formatDate(provider.frozenFeed.since) });
  if (standing !== 'counted') return t(`operator_${standing}`);
  return dotted(t(`near_${provider.kind}`, { count: usableCount }), old && t('old_data'));
};

/** Takes one of `selectOperatorChoices`. */
const OperatorSwitch = ({ provider, on, standing, usableCount, old }) => {
  const act = useAct();
  const name = localName(provider);
  const detail = detailOf({ provider, standing, usableCount, old });
  return (
    <View>
      <SwitchRow
        testID={`filter-operator-${provider.id}`}
        icon={<OperatorIcon provider={provider} grey={!on} small />}
        label={name}
        detail={detail}
        aria-label={spoken(name, detail)}
        on={on}
        haptic={false}
        onPress={() => act(toggleOperator, provider)}
      />
      {standing === 'leftOut' && on ? (
        <NoteRow text={t('see_in_app')}>
          <OperatorLink provider={provider} />
        </NoteRow>
      ) : null}
    </View>
  );
};

export default OperatorSwitch;
