import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../theme/palette';
import GroupFace from './GroupFace';
import { MARKER_SIZE } from './markers';
import SpeckFace from './SpeckFace';
import TagFace from './TagFace';

const FACES = { tag: TagFace, group: GroupFace, speck: SpeckFace };

/** Drawn on every map. It uses no context, since a DOM component has none of the app's. */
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
