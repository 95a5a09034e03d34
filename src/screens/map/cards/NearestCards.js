import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSelectParts } from '../../../state/hooks';
import { CONTENT_WIDTH, EDGE, SPACE } from '../../../theme/metrics';
import { useCardSlot } from '../controls/footLayout';
import { selectCardsToShow } from './cardsToShow';
import KindCard from './KindCard';
import LeftOutCard from './LeftOutCard';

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
  const cards = useSelectParts(selectCardsToShow);
  const { height, bottom } = useCardSlot();
  const width = cardWidth(cards.length, useWindowDimensions().width);
  return cards.length === 0 ? null : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={[styles.row, { bottom: bottom - SHADOW_ROOM }]}
      contentContainerStyle={styles.cards}
    >
      {cards.map((card) =>
        card === 'leftOut' ? (
          <LeftOutCard
            key={card}
            testID={cards.includes('car') ? 'left-out' : 'nearest-car'}
            width={width}
            height={height}
          />
        ) : (
          <KindCard key={card} kind={card} width={width} height={height} />
        ),
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  cards: { gap: SPACE.snug, paddingHorizontal: EDGE, paddingVertical: SHADOW_ROOM },
});

export default NearestCards;
