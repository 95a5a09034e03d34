import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Glyph from '../../../components/common/Glyph';
import { spoken } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { refreshFor } from '../../../state/refreshPolicy';
import { SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import CardText from './CardText';

const TEXTS = {
  loading: 'searching',
  failed: 'chip_failed',
  offline: 'card_offline',
  noData: 'no_data',
  ready: 'none_usable',
};

/** A card's face while its kind loads, or has nothing to offer. A tap asks again. */
const NoNearestRide = ({ kind }) => {
  const app = useApp();
  const palette = usePalette();
  const state = useFrom('result', ({ kinds }) => kinds[kind]?.state);
  const loading = state === 'loading';
  const [title, text] = [t(`kind_${kind}`), t(TEXTS[state] ?? TEXTS.ready)];
  return (
    <Tappable
      testID={`nearest-${kind}`}
      aria-label={spoken(title, text)}
      aria-busy={loading}
      disabled={loading}
      onPress={() => refreshFor(app, 'retry')}
      style={styles.face}
    >
      <View style={styles.head}>
        {loading ? (
          <ActivityIndicator size={20} color={palette.secondary} />
        ) : (
          <Glyph name={kind} size={20} color={palette.secondary} />
        )}
        <CardText bold size={TYPE.body} tone="secondary">
          {title}
        </CardText>
      </View>
      <CardText tone="secondary" numberOfLines={2}>
        {text}
      </CardText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'center', gap: SPACE.tight, padding: SPACE.cosy },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
});

export default memo(NoNearestRide);
