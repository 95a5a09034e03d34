import { use } from 'react';
import { glyphOf } from './glyphSets';
import { TextZoom } from './textZoom';

// The icon sets' own components wait for their font, at several times the cost. A browser need not.
const Glyph = ({ name, size, color }) => {
  const [{ glyphMap, getFontFamily }, icon] = glyphOf(name);
  const fontSize = size / use(TextZoom);
  return (
    <span aria-hidden style={{ fontFamily: getFontFamily(), fontSize, color }}>
      {String.fromCodePoint(glyphMap[icon])}
    </span>
  );
};

export default Glyph;
