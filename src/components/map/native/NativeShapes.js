import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';
import { toCoordinate } from './nativeRegion';
import { LINE_DASHES, LINE_WIDTH, RING_WIDTH } from '../strokes';

// Android takes a circle's stroke and a line's dashes in pixels, though a line's stroke in points.
const inMapUnits = (points) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(points) : points;

// Android draws dashes as dots unless the cap is flat.
const DASHED = { lineCap: 'butt', lineDashPattern: LINE_DASHES.map(inMapUnits) };

// Back in its window, Android draws a shape as it first was, so a changed shape is a new one.
const shape = (Shape, props) => <Shape key={JSON.stringify(props)} {...props} />;

/** The search ring, the reach of an approximate fix, and the line to the selected point. */
const NativeShapes = ({ palette, ring, rider, line }) => (
  <>
    {shape(Circle, {
      center: toCoordinate(ring.centre),
      radius: ring.radiusM,
      strokeWidth: inMapUnits(RING_WIDTH),
      strokeColor: palette.ring,
      fillColor: 'transparent',
    })}
    {rider?.haloM > 0
      ? shape(Circle, {
          center: toCoordinate(rider),
          radius: rider.haloM,
          strokeColor: 'transparent',
          fillColor: palette.riderHalo,
        })
      : null}
    {line
      ? shape(Polyline, {
          coordinates: [line.from, line.to].map(toCoordinate),
          strokeWidth: LINE_WIDTH,
          strokeColor: palette.rider,
          ...DASHED,
        })
      : null}
  </>
);

export default NativeShapes;
