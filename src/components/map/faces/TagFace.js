import { StyleSheet } from 'react-native';
import { CORNER, TYPE } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';
import Glyph from '../../common/Glyph';
import { FaceBox, FaceText } from './faceElements';
import { MARKER_SIZE } from '../markers';

const MOST_MORE = 99;

// By the room that a figure takes, in digits, so that "100%" fits beside its glyph as "7" does.
const SIZES = [
  { glyph: 17 },
  { glyph: 15, figure: 16 },
  { glyph: 14, figure: 15 },
  { glyph: 11, figure: 13 },
  { glyph: 9, figure: 10.5 },
];
const LARGER = 1.1;

const coloursOf = ({ colour, ink, usable, grey, nearest, selected, palette }) => {
  const live = usable && !grey;
  const [head, onHead] = live ? [colour, ink] : [palette.staleFill, palette.markerEdge];
  const plain = { head, onHead, plate: head, onPlate: onHead };
  if (selected) {
    return { ...plain, plate: palette.chipOn, onPlate: palette.onChipOn };
  }
  if (!nearest) return plain;
  return { ...plain, plate: live ? palette.accent : palette.markerEdge, onPlate: palette.onAccent };
};

/** One point: its operator's name over its glyph and figure. The nearest is larger, and gold. */
const TagFace = (face) => {
  const { kind, mark, markSize, figure, nearest, selected, more, palette } = face;
  const { head, onHead, plate, onPlate } = coloursOf(face);
  const frame = selected ? styles.selected : nearest ? styles.large : styles.small;
  const isRoomy = frame === styles.large;
  const sizes = SIZES[Math.min(figure.length, SIZES.length - 1)];
  const growth = isRoomy ? LARGER : 1;
  const digits = figure.replace('%', '');
  return (
    <>
      <FaceBox fill={head} style={[styles.tag, frame]}>
        <FaceText size={isRoomy ? markSize : markSize - 0.5} line={12} colour={onHead}>
          {mark}
        </FaceText>
        <FaceBox fill={plate} style={styles.plate}>
          <Glyph name={kind} size={sizes.glyph * growth} color={onPlate} />
          {figure ? (
            <FaceText size={sizes.figure * growth} line={18} colour={onPlate}>
              {digits}
              {digits === figure ? null : (
                <FaceText size={8} colour={onPlate}>
                  %
                </FaceText>
              )}
            </FaceText>
          ) : null}
        </FaceBox>
      </FaceBox>
      {more > 0 ? (
        <FaceBox fill={palette.chipOn} style={styles.more}>
          <FaceText size={TYPE.mark} line={12} colour={palette.onChipOn}>
            {`+${Math.min(more, MOST_MORE)}`}
          </FaceText>
        </FaceBox>
      ) : null}
    </>
  );
};

const { accent, markerEdge } = PALETTES.light;

const styles = StyleSheet.create({
  tag: {
    paddingTop: 1,
    borderColor: markerEdge,
    overflow: 'hidden',
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
  small: { width: 40, height: 32, borderRadius: 9, borderWidth: 1 },
  large: { width: MARKER_SIZE, height: 40, flexShrink: 1, borderRadius: 11, borderWidth: 1.5 },
  selected: {
    borderColor: accent,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    flexShrink: 1,
    borderRadius: 12,
    borderWidth: 3,
  },
  plate: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
  more: { marginTop: -4, paddingHorizontal: 4, borderRadius: CORNER.tag / 2 },
});

export default TagFace;
