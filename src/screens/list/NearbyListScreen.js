import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NothingHere from '../../components/common/NothingHere';
import PointRow from '../../components/common/PointRow';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { useProviders } from '../../state/useProviders';
import { EDGE, SEE_THROUGH } from '../../theme/metrics';
import { resultSummary, widenAction } from '../resultText';
import Toast from '../Toast';
import ListHeader from './ListHeader';

// Otherwise rows shift after a new sort.
const NO_SCROLL_ANCHOR = { disabled: true };

// By default the first rows are drawn two at a time, with a layout pass for each pair.
const FIRST_SCREENFUL = { initialDrawBatchSize: 12 };

const NearbyListScreen = ({ navigation }) => {
  const { top, bottom } = useSafeAreaInsets();
  const result = useModel((state) => state.result);
  const providers = useProviders();
  const { openOperator, repeatSearch, setRadius } = useActions();
  const rows = useMemo(() => result.points.slice(0, LIST_ROW_LIMIT), [result.points]);
  const open = useCallback((_, provider) => openOperator(provider), [openOperator]);

  const [pulled, setPulled] = useState(false);
  if (pulled && !result.searching) setPulled(false);
  const pull = () => {
    repeatSearch();
    setPulled(true);
  };

  const retry = result.searching ? null : { label: t('retry'), run: pull };
  const empty = (
    <NothingHere
      icon={['ok', 'loading'].includes(result.status) ? 'search' : 'cloud-offline-outline'}
      title={resultSummary(result)}
      action={result.status === 'ok' ? widenAction(result, setRadius) : retry}
    />
  );

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ListHeader result={result} onBack={navigation.goBack} onRefresh={pull} />
      <FlashList
        testID="list"
        data={rows}
        drawDistance={100}
        overrideProps={FIRST_SCREENFUL}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PointRow
            testID={`row-${item.id}`}
            point={item}
            provider={providers.get(item.providerId)}
            onPress={open}
          />
        )}
        refreshing={pulled}
        onRefresh={pull}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        ListEmptyComponent={empty}
        contentContainerStyle={{ paddingBottom: bottom + EDGE }}
      />
      <View style={[styles.toast, { bottom: bottom + EDGE }]}>
        <Toast />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  toast: { ...SEE_THROUGH, position: 'absolute', left: EDGE, right: EDGE },
});

export default NearbyListScreen;
