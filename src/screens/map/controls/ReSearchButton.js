import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import PillButton from '../../../components/common/PillButton';
import { t } from '../../../i18n';
import { tapSearch } from '../../../state/acts/locating';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { FLOATING, NARROW_UNDER } from '../../../theme/metrics';

const ReSearchButton = () => {
  const app = useApp();
  const meaning = useFrom('guide', ({ reSearchMeaning }) => reSearchMeaning);
  const searching = useFrom('result', (result) => result.searching);
  const queued = useFrom('search', ({ queuedTap }) => queuedTap !== null);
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
      onPress={() => tapSearch(app, meaning)}
      style={styles.pill}
    />
  );
};

const styles = StyleSheet.create({ pill: { ...FLOATING, flexShrink: 1 } });

export default memo(ReSearchButton);
