import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PILL_HEIGHT } from '../../../components/common/PillButton';
import { useFrom } from '../../../state/AppStateProvider';
import { SPACE } from '../../../theme/metrics';

// Keeps the controls clear of the credits, and of a native map's own logo.
export const CREDITS_HEIGHT = 28;

export const CARD_TEXT_GROWTH = 1.3;
const CARD_HEIGHT = 96;

const hasCard = ({ state }) => state !== 'uncovered';

/**
 * Where the Nearest cards stand. They lie in a layer with the chips, so that a screen reader reaches
 * them next, and the foot leaves this much room for them.
 */
export const useCardSlot = () => {
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const kinds = useFrom('result', (result) =>
    result.query.kinds.filter((kind) => hasCard(result.kinds[kind])).join(),
  );
  const growth = Math.min(Math.max(fontScale, 1), CARD_TEXT_GROWTH);
  return {
    kinds: kinds ? kinds.split(',') : [],
    height: Math.round(CARD_HEIGHT * growth),
    bottom: bottom + CREDITS_HEIGHT + PILL_HEIGHT + SPACE.snug,
  };
};
