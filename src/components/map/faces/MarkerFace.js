import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../../theme/palette';
import GroupFace from './GroupFace';
import { MARKER_SIZE } from '../markers';
import SpeckFace from './SpeckFace';
import TagFace from './TagFace';

/** Drawn on every map. They use no context, since a DOM component has none of the app's. */
export const FACES = { tag: memo(TagFace), group: memo(GroupFace), speck: memo(SpeckFace) };

/** A face in the box of fixed size that a native marker needs. */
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

export default memo(MarkerFace);
