import PillButton from '../../components/common/PillButton';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { meaningOfButton } from '../../state/reSearchTaps';

const ReSearchButton = ({ style }) => {
  const meaning = useModel(meaningOfButton);
  const searching = useModel(({ result }) => result.searching);
  const { reSearch } = useActions();
  const [label, icon] =
    meaning === 'myLocation' ? ['my_location', 'navigate'] : ['search_here', 'refresh'];
  return (
    <PillButton
      testID="re-search"
      label={t(label)}
      icon={icon}
      busy={searching}
      disabled={!meaning}
      onPress={reSearch}
      style={style}
    />
  );
};

export default ReSearchButton;
