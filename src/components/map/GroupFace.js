import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../domain/kinds';
import { CORNER } from '../../theme/metrics';
import { edged, filled } from '../../theme/tints';
import Glyph from '../common/Glyph';
import FaceText from './FaceText';
import { MARKER_SIZE } from './markers';

const MOST_SHOWN = 999;

// By the number of kinds in the group.
const FIGURE_SIZES = [0, 14, 11, 9];
const GLYPH_SIZES = [0, 13, 10, 9];

// The ring is the fill's colour, see-through.
const RING_ALPHA = '59';

/**
 * Several usable points: round, ringed and nameless, so that it is never taken for one station.
 * Any old data makes it grey, and the ring keeps its colour while some is fresh.
 */
const GroupFace = ({ colour, ink, grey, partlyFresh, palette, ...counts }) => {
  const kinds = KINDS.filter((kind) => counts[kind] > 0);
  const own = colour ?? palette.cluster;
  const onFill = (grey ? null : ink) ?? palette.markerEdge;
  const fill = grey ? palette.staleFill : own;
  const rows = kinds.length;
  return (
    <View style={[styles.ring, filled((partlyFresh ? own : fill) + RING_ALPHA)]}>
      <View style={[styles.disc, filled(fill), edged(palette.markerEdge)]}>
        {kinds.map((kind) => (
          <View key={kind} style={rows > 1 ? styles.row : styles.column}>
            <Glyph name={kind} size={GLYPH_SIZES[rows]} color={onFill} />
            <FaceText size={FIGURE_SIZES[rows]} colour={onFill} style={LINES[rows]}>
              {Math.min(counts[kind], MOST_SHOWN)}
            </FaceText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: CORNER.pill, padding: 3 },
  disc: {
    flex: 1,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});

const LINES = StyleSheet.create({
  1: { lineHeight: 15 },
  2: { lineHeight: 13 },
  3: { lineHeight: 10 },
});

export default GroupFace;
