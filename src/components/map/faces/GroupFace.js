import { StyleSheet } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES, inkOn } from '../../../theme/palette';
import Glyph from '../../common/Glyph';
import { FaceBox, FaceText } from './faceElements';
import { MARKER_SIZE } from '../markers';

const MOST_SHOWN = 999;

// The ring is the first band's colour, see-through.
const RING_ALPHA = { light: '4D', dark: '80' };

const fillOf = ({ colour, grey }, palette) =>
  grey ? palette.staleFill : (colour ?? palette.cluster);

/**
 * Several usable points: round, ringed and nameless, so that it is never taken for one station.
 * `bands` has a `{ kind, count, colour, grey }` for each kind there.
 */
const GroupFace = ({ bands, palette }) => {
  const { glyph, figure, line } = SIZES[bands.length - 1];
  const drawn = bands.map((band, index) => {
    const fill = fillOf(band, palette);
    const ink = inkOn(fill);
    return (
      <FaceBox key={band.kind} fill={fill} style={[styles.band, PLACES[bands.length - 1][index]]}>
        <Glyph name={band.kind} size={glyph} color={ink} />
        <FaceText size={figure} line={line} colour={ink}>
          {Math.min(band.count, MOST_SHOWN)}
        </FaceText>
      </FaceBox>
    );
  });
  return (
    <FaceBox fill={fillOf(bands[0], palette) + RING_ALPHA[palette.scheme]} style={styles.ring}>
      {bands.length === 1 ? (
        drawn
      ) : (
        <FaceBox fill={markerEdge} style={[styles.disc, styles.split]}>
          {drawn}
        </FaceBox>
      )}
    </FaceBox>
  );
};

const { markerEdge } = PALETTES.light;

const styles = StyleSheet.create({
  ring: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: CORNER.pill, padding: 3 },
  disc: { flexGrow: 1, borderRadius: CORNER.pill, borderWidth: 1, borderColor: markerEdge },
  split: { flexBasis: 0, overflow: 'hidden', gap: 0.5 },
  band: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  top: { flexDirection: 'row', gap: 1, paddingTop: 3 },
  middle: { flexDirection: 'row', gap: 1 },
  bottom: { flexDirection: 'row', gap: 1, paddingBottom: 3 },
});

// Both go by the number of bands. A lone band is the disc itself, and the outer ones of several keep
// their figures out of its curve.
const PLACES = [
  [styles.disc],
  [styles.top, styles.bottom],
  [styles.top, styles.middle, styles.bottom],
];
const SIZES = [
  { glyph: 13, figure: 14, line: 15 },
  { glyph: 10, figure: 11, line: 13 },
  { glyph: 8, figure: 9, line: 9 },
];

export default GroupFace;
