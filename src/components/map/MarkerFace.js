import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BOLD } from '../../theme/fonts';
import { PALETTES } from '../../theme/palette';
import { edged, filled, inked } from '../../theme/tints';
import Glyph from '../common/Glyph';
import { MARKER_SIZE } from './markers';

const figureText = (text, style, color) => (
  <Text allowFontScaling={false} style={[style, inked(color)]}>
    {text}
  </Text>
);

// Round and ink, where a point is square and coloured, so that its count is never read as bikes.
const clusterFace = ({ kinds, figure, usable, grey }, palette) => {
  const hollow = !usable && !grey;
  const fill = grey ? palette.staleFill : hollow ? palette.card : palette.cluster;
  const ink = hollow ? palette.secondary : palette.markerEdge;
  return (
    <View style={[styles.cluster, filled(fill), edged(ink), usable ? null : styles.dashed]}>
      {figureText(figure, styles.count, ink)}
      <View style={styles.row}>
        {kinds.split(',').map((kind) => (
          <Glyph key={kind} name={kind} size={10} color={ink} />
        ))}
      </View>
    </View>
  );
};

const pointColours = ({ colour, ink, usable, grey, selected }, palette) => {
  const edge = selected ? palette.text : usable ? palette.markerEdge : palette.secondary;
  const plate = selected ? palette.accent : palette.card;
  const plateInk = selected ? palette.onAccent : usable && !grey ? palette.text : palette.secondary;
  const rest = { edge, plate, plateInk };
  if (grey) return { ...rest, fill: palette.staleFill, ink: palette.markerEdge };
  return usable
    ? { ...rest, fill: colour, ink }
    : { ...rest, fill: palette.card, ink: palette.secondary };
};

// One that cannot be used is also hollow, dashed and smaller, so colour alone does not say it.
const pointFace = (face, palette) => {
  const { kind, mark, figure, usable, selected, others } = face;
  const { fill, ink, edge, plate, plateInk } = pointColours(face, palette);
  const shape = selected ? styles.selected : usable ? styles.usable : styles.unusable;
  return (
    <View style={[styles.sign, shape, filled(fill), edged(edge)]}>
      <View style={[styles.row, usable || selected ? styles.service : null]}>
        <Glyph name={kind} size={usable || selected ? 15 : 13} color={ink} />
        {figureText(others > 0 ? `+${others}` : mark, styles.mark, ink)}
      </View>
      {figure || selected
        ? figureText(figure || '✓', [styles.figure, filled(plate)], plateInk)
        : null}
    </View>
  );
};

/** Drawn on every map. It uses no context, since a DOM component has none of the app's. */
const MarkerFace = ({ scheme, ...face }) => (
  <View collapsable={false} style={styles.box}>
    {(face.kinds ? clusterFace : pointFace)(face, PALETTES[scheme])}
  </View>
);

const SHADOW = '0 1px 2px rgba(0, 0, 0, 0.35)';

const styles = StyleSheet.create({
  box: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 1 },
  cluster: {
    width: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW,
  },
  dashed: { borderStyle: 'dashed' },
  count: { fontFamily: BOLD, fontSize: 12, lineHeight: 15 },
  sign: { borderRadius: 12, overflow: 'hidden', maxHeight: MARKER_SIZE },
  usable: { width: 40, borderWidth: 1.5, boxShadow: SHADOW },
  unusable: { width: 36, borderWidth: 1, borderStyle: 'dashed', paddingTop: 2 },
  selected: { width: MARKER_SIZE, borderWidth: 2 },
  service: { minHeight: 18 },
  mark: { fontFamily: BOLD, fontSize: 10, lineHeight: 12 },
  figure: { fontFamily: BOLD, fontSize: 12, lineHeight: 15, textAlign: 'center' },
});

export default memo(MarkerFace);
