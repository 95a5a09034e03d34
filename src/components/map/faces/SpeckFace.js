import { StyleSheet } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import Glyph from '../../common/Glyph';
import { FaceBox } from './faceElements';

const SIZE = 20;

/** What cannot be used now: small, colourless and with no figure. Several have a second outline. */
const SpeckFace = ({ kind, grey, several, palette }) => (
  <FaceBox
    fill={grey ? palette.hairline : palette.card}
    style={[
      styles.speck,
      { borderColor: palette.speckEdge },
      several ? { boxShadow: `3px -2px 0 ${palette.speckEdge}` } : null,
    ]}
  >
    <Glyph name={kind} size={12} color={palette.secondary} />
  </FaceBox>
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
