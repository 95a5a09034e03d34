import { StyleSheet } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { View } from './faceElements';
import FaceGlyph from './FaceGlyph';

const SIZE = 20;

/** What cannot be used now: small, colourless and with no figure. Several have a second outline. */
const SpeckFace = ({ kind, grey, several, palette }) => (
  <View
    style={[
      styles.speck,
      { backgroundColor: grey ? palette.hairline : palette.card, borderColor: palette.speckEdge },
      several ? { boxShadow: `3px -2px 0 ${palette.speckEdge}` } : null,
    ]}
  >
    <FaceGlyph kind={kind} size={12} colour={palette.secondary} />
  </View>
);

const styles = StyleSheet.create({
  speck: {
    width: SIZE,
    height: SIZE,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SpeckFace;
