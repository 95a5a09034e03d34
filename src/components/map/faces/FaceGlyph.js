import { use } from 'react';
import Glyph from '../../common/Glyph';
import { TextZoom } from './textZoom';

const FaceGlyph = ({ kind, size, colour }) => (
  <Glyph name={kind} size={size / use(TextZoom)} color={colour} />
);

export default FaceGlyph;
