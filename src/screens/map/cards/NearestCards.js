import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useFrom } from '../../../state/AppStateProvider';
import { CONTENT_WIDTH, EDGE, SPACE } from '../../../theme/metrics';
import { useCardSlot } from '../controls/footLayout';
import NearestCard from './NearestCard';

const NARROWEST_CARD = 148;
const SHADOW_ROOM = SPACE.snug;

/** Cards share the row if they fit. Otherwise they scroll, and part of the next one shows. */
const cardWidth = (count, screenWidth) => {
  const row = Math.min(screenWidth, CONTENT_WIDTH) - 2 * EDGE;
  const share = (row - (count - 1) * SPACE.snug) / count;
  return count < 3 || share >= NARROWEST_CARD
    ? share
    : Math.max((row - 2 * SPACE.snug - SPACE.cosy) / 2, NARROWEST_CARD - 2 * SPACE.cosy);
};

const NearestCards = () => {
  const { kinds, height, bottom } = useCardSlot();
  const width = cardWidth(kinds.length, useWindowDimensions().width);
  const covered = useFrom('map', ({ sheet }) => sheet !== null);
  return kinds.length === 0 ? null : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={[styles.row, { bottom: bottom - SHADOW_ROOM }, covered ? styles.covered : null]}
      contentContainerStyle={styles.cards}
    >
      {kinds.map((kind) => (
        <NearestCard key={kind} kind={kind} width={width} height={height} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  covered: { display: 'none' },
  cards: { gap: SPACE.snug, paddingHorizontal: EDGE, paddingVertical: SHADOW_ROOM },
});

export default memo(NearestCards);
