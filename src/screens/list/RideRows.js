import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROW_HEIGHT } from '../../components/common/PointRow';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { useFrom } from '../../state/AppStateProvider';
import { EDGE } from '../../theme/metrics';
import { useHasIdled } from '../shared/useHasIdled';
import { usePointLook } from '../shared/usePointLook';
import BeyondRadius from './BeyondRadius';
import RideRow from './RideRow';

const DRAW_AHEAD = 250;

// Otherwise rows shift after a new sort.
const NO_SCROLL_ANCHOR = { disabled: true };

const idOf = ({ id }) => id;

const RideRows = ({ empty, refreshing, onRefresh, onShow }) => {
  const { bottom } = useSafeAreaInsets();
  const lookOf = usePointLook();
  const points = useFrom('result', (result) => result.points);
  const rows = useMemo(() => points.slice(0, LIST_ROW_LIMIT), [points]);
  const renderRow = useCallback(
    ({ item }) => <RideRow point={item} {...lookOf(item)} onShow={onShow} />,
    [lookOf, onShow],
  );

  // By default the first rows are drawn two at a time, with a layout pass for each pair.
  const screenful = Math.floor(useWindowDimensions().height / ROW_HEIGHT);

  // Rows below the screen wait until those on it are drawn.
  const drawDistance = useHasIdled() ? DRAW_AHEAD : 0;

  return (
    <FlashList
      testID="list"
      data={rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={drawDistance}
      overrideProps={{ initialDrawBatchSize: screenful }}
      refreshing={refreshing}
      onRefresh={onRefresh}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={<BeyondRadius onShow={onShow} />}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingBottom: bottom + EDGE }}
    />
  );
};

export default RideRows;
