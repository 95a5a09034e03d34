import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PointRow from '../../components/common/PointRow';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { useActions } from '../../state/AppModelProvider';
import { useProviders } from '../../state/useProviders';
import { EDGE } from '../../theme/metrics';

const DRAW_AHEAD = 250;

// By default the first rows are drawn two at a time, with a layout pass for each pair.
const FIRST_SCREENFUL = { initialDrawBatchSize: 12 };

// Otherwise rows shift after a new sort.
const NO_SCROLL_ANCHOR = { disabled: true };

const idOf = ({ id }) => id;

const RideRows = ({ points, empty, refreshing, onRefresh }) => {
  const { bottom } = useSafeAreaInsets();
  const providers = useProviders();
  const { openOperator } = useActions();
  const rows = useMemo(() => points.slice(0, LIST_ROW_LIMIT), [points]);
  const open = useCallback((_, provider) => openOperator(provider), [openOperator]);
  const renderRow = useCallback(
    ({ item }) => (
      <PointRow
        testID={`row-${item.id}`}
        point={item}
        provider={providers.get(item.providerId)}
        onPress={open}
      />
    ),
    [providers, open],
  );

  // Rows below the screen wait until those on it are drawn.
  const [drawDistance, setDrawDistance] = useState(0);

  return (
    <FlashList
      testID="list"
      data={rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(DRAW_AHEAD)}
      overrideProps={FIRST_SCREENFUL}
      refreshing={refreshing}
      onRefresh={onRefresh}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingBottom: bottom + EDGE }}
    />
  );
};

export default RideRows;
