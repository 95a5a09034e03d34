import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PILL_HEIGHT } from '../../../components/common/PillButton';
import { SPACE } from '../../../theme/metrics';

// Keeps the controls clear of the credits, and of a native map's own logo.
export const CREDITS_HEIGHT = 28;

export const CARD_TEXT_GROWTH = 1.3;
const CARD_HEIGHT = 96;

/**
 * Where the Nearest cards stand. They have a layer of their own, so that a screen reader reaches
 * them straight after the chips, and the foot leaves this much room for them.
 */
export const useCardSlot = () => {
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const growth = Math.min(Math.max(fontScale, 1), CARD_TEXT_GROWTH);
  return {
    height: Math.round(CARD_HEIGHT * growth),
    bottom: bottom + CREDITS_HEIGHT + PILL_HEIGHT + SPACE.snug,
  };
};
