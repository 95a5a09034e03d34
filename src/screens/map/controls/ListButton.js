import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import PillButton from '../../../components/common/PillButton';
import { t } from '../../../i18n';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { refreshFor } from '../../../state/refreshPolicy';
import { FLOATING } from '../../../theme/metrics';

const ListButton = () => {
  const app = useApp();
  const navigation = useNavigation();
  const found = useFrom('result', ({ points }) => points.length);
  const openList = () => {
    navigation.navigate('List');
    refreshFor(app, 'list');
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

export default memo(ListButton);
