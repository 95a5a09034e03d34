import { StyleSheet, useWindowDimensions } from 'react-native';
import PillButton from '../../../components/common/PillButton';
import { t } from '../../../i18n';
import { tapSearch } from '../../../state/acts/locating';
import { useAct, useResult, useSelect } from '../../../state/hooks';
import { selectReSearchMeaning } from '../../../state/selectors/rider';
import { FLOATING, NARROW_UNDER } from '../../../theme/metrics';

const ReSearchButton = () => {
  const act = useAct();
  const meaning = useSelect(selectReSearchMeaning);
  const searching = useResult((result) => result.searching);
  const queued = useSelect(({ tapWindow }) => tapWindow.queued !== null);
  const narrow = useWindowDimensions().width < NARROW_UNDER;
  const [label, icon] =
    meaning === 'myLocation' ? ['my_location', 'navigate'] : ['search_here', 'refresh'];
  return (
    <PillButton
      testID="re-search"
      label={t(label)}
      lines={1}
      icon={narrow ? null : icon}
      meaning={meaning}
      busy={searching || queued}
      disabled={!meaning}
      onPress={() => act(tapSearch, meaning)}
      style={styles.pill}
    />
  );
};

const styles = StyleSheet.create({ pill: { ...FLOATING, flexShrink: 1 } });

export default ReSearchButton;
