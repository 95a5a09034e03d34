import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../../theme/palette';
import GroupFace from './GroupFace';
import { MARKER_SIZE } from '../markers';
import SpeckFace from './SpeckFace';
import TagFace from './TagFace';

export const FACES = { tag: TagFace, group: GroupFace, speck: SpeckFace };

/**
 * A face in the box of fixed size that a native marker needs. It is drawn on every map, and uses
 * none of the app's own contexts, which do not reach into a DOM component.
 */
const MarkerFace = ({ scheme, shape, ...face }) => {
  const Face = FACES[shape];
  return (
    <View collapsable={false} style={styles.box}>
      <Face {...face} palette={PALETTES[scheme]} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
});

export default MarkerFace;
