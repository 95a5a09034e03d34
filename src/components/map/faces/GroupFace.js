import { StyleSheet } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES, inkOn } from '../../../theme/palette';
import { View } from './faceElements';
import FaceGlyph from './FaceGlyph';
import FaceText from './FaceText';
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
  const { glyph, figure, line, gap } = SIZES[bands.length - 1];
  return (
    <View
      style={[
        styles.ring,
        { backgroundColor: fillOf(bands[0], palette) + RING_ALPHA[palette.scheme] },
      ]}
    >
      <View style={styles.disc}>
        {bands.map((band, index) => {
          const fill = fillOf(band, palette);
          const place = PLACES[bands.length - 1][index];
          return (
            <View key={band.kind} style={[styles.band, place, { backgroundColor: fill }]}>
              <FaceGlyph kind={band.kind} size={glyph} colour={inkOn(fill)} />
              <FaceText size={figure} line={line} colour={inkOn(fill)} style={gap}>
                {Math.min(band.count, MOST_SHOWN)}
              </FaceText>
            </View>
          );
        })}
      </View>
    </View>
  );
};

const { markerEdge } = PALETTES.light;

const styles = StyleSheet.create({
  ring: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: CORNER.pill, padding: 3 },
  disc: {
    backgroundColor: markerEdge,
    borderColor: markerEdge,
    flex: 1,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    overflow: 'hidden',
    gap: 0.5,
  },
  band: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  whole: { flexDirection: 'column' },
  top: { paddingTop: 3 },
  bottom: { paddingBottom: 3 },
  besideGlyph: { marginLeft: 1 },
});

// Both go by the number of bands. The outer ones keep their figures out of the disc's curve.
const PLACES = [[styles.whole], [styles.top, styles.bottom], [styles.top, null, styles.bottom]];
const SIZES = [
  { glyph: 13, figure: 14, line: 15 },
  { glyph: 10, figure: 11, line: 13, gap: styles.besideGlyph },
  { glyph: 8, figure: 9, line: 9, gap: styles.besideGlyph },
];

export default GroupFace;
