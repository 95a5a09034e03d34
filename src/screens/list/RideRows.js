import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROW_HEIGHT } from '../../components/common/PointRow';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { useResult } from '../../state/hooks';
import { EDGE } from '../../theme/metrics';
import { useHasIdled } from '../shared/useHasIdled';
import BeyondRadius from './BeyondRadius';
import ListNotes from './ListNotes';
import RideRow from './RideRow';

const DRAW_AHEAD = 250;

// Otherwise rows shift after a new sort.
const NO_SCROLL_ANCHOR = { disabled: true };

const idOf = ({ id }) => id;

const RideRows = ({ empty, refreshing, onRefresh, onShow }) => {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasIdled = useHasIdled();
  const points = useResult((result) => result.points);

  // Left to itself, FlashList draws two rows to a layout pass, and then the rows below the screen
  // before any shows. Each of these saves a third of the wait: 790 ms becomes 440 on a slow CPU.
  const screenful = Math.floor(height / ROW_HEIGHT);
  const drawDistance = hasIdled ? DRAW_AHEAD : 0;

  return (
    <FlashList
      testID="list"
      data={points.slice(0, LIST_ROW_LIMIT)}
      keyExtractor={idOf}
      renderItem={({ item }) => <RideRow point={item} onShow={onShow} />}
      drawDistance={drawDistance}
      overrideProps={{ initialDrawBatchSize: screenful }}
      refreshing={refreshing}
      onRefresh={onRefresh}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={
        <>
          <ListNotes />
          <BeyondRadius onShow={onShow} />
        </>
      }
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingBottom: bottom + EDGE }}
    />
  );
};

export default RideRows;
