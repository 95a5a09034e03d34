import { useNavigation } from '@react-navigation/native';
import PillButton from '../../../components/common/PillButton';
import { t } from '../../../i18n';
import { glance } from '../../../state/acts/refreshing';
import { useAct, useResult } from '../../../state/hooks';
import { FLOATING } from '../../../theme/metrics';

const ListButton = () => {
  const act = useAct();
  const navigation = useNavigation();
  const found = useResult(({ points }) => points.length);
  const openList = () => {
    navigation.navigate('List');
    act(glance);
  };
  return (
    <PillButton
      testID="list-button"
      look="card"
      icon="list"
      label={`${t('list')} ${found}`}
      lines={1}
      onPress={openList}
      style={FLOATING}
    />
  );
};

export default ListButton;
