import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { useResult } from '../../state/hooks';
import { EDGE } from '../../theme/metrics';
import BeyondRadius from './BeyondRadius';
import ListNotes from './ListNotes';
import RideRow from './RideRow';

// Otherwise rows shift after a new sort.
const NO_SCROLL_ANCHOR = { disabled: true };

const idOf = ({ id }) => id;

const RideRows = ({ empty, refreshing, onRefresh, onShow }) => {
  const { bottom } = useSafeAreaInsets();
  const points = useResult((result) => result.points);
  return (
    <FlashList
      testID="list"
      data={points.slice(0, LIST_ROW_LIMIT)}
      keyExtractor={idOf}
      renderItem={({ item }) => <RideRow point={item} onShow={onShow} />}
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
