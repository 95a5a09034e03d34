import { StyleSheet, View } from 'react-native';
import { CORNER, FLOATING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

const CardFrame = ({ style, ...rest }) => (
  <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...rest} />
);

const styles = StyleSheet.create({ card: { ...FLOATING, borderRadius: CORNER.card } });

export default CardFrame;
