import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Glyph from '../../../components/common/Glyph';
import { spoken } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { localName } from '../../../i18n';
import { useApp } from '../../../state/AppStateProvider';
import { CORNER, SPACE, TOUCH, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import { describeHandOff } from '../../shared/handOffText';
import CardText from './CardText';

export const OPEN_BUTTON = { width: 36, height: 40 };

const ICONS = { app: 'open-outline', store: 'storefront-outline', nothing: 'ban-outline' };

/** In a card's corner: straight to the operator's app, or to the store where only that can open. */
const CardOpenButton = ({ provider, grey }) => {
  const { handOff } = useApp();
  const palette = usePalette();
  const { way, disabled, hint, label, caption } = describeHandOff(provider);
  const [ground, ink] = grey || disabled ? ['chipOff', 'onChipOff'] : ['accent', 'onAccent'];
  return (
    <Tappable
      testID={`nearest-open-${provider.kind}`}
      aria-label={spoken(label, caption ?? localName(provider))}
      disabled={disabled}
      onPress={() => handOff.open(provider)}
      style={styles.target}
    >
      <View style={[styles.button, { backgroundColor: palette[ground] }]}>
        <Glyph name={ICONS[way]} size={16} color={palette[ink]} />
        <CardText bold tone={ink} size={TYPE.mark} allowFontScaling={false}>
          {hint}
        </CardText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: TOUCH,
    padding: SPACE.snug,
    paddingLeft: 0,
    alignItems: 'flex-end',
  },
  button: {
    ...OPEN_BUTTON,
    borderRadius: CORNER.tag,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(CardOpenButton);
