import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../theme/metrics';
import CardFrame from './CardFrame';
import CardText from './CardText';

const BUTTON_WIDTH = 96;

/** A card with no ride: why not, over a row of small buttons, for which it grows wider. */
const MessageCard = ({ text, width, height, children, ...rest }) => {
  const needed = 2 * SPACE.cosy + BUTTON_WIDTH * Children.toArray(children).length;
  return (
    <CardFrame style={[styles.card, { width: Math.max(width, needed), height }]} {...rest}>
      <CardText numberOfLines={3} style={styles.text}>
        {text}
      </CardText>
      <View style={styles.buttons}>{children}</View>
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingHorizontal: SPACE.cosy, paddingTop: SPACE.tight },
  text: { lineHeight: 15 },
  buttons: { flexDirection: 'row', gap: SPACE.tight },
});

export default MessageCard;
