import { glyphOf } from './glyphSets';

// The icon sets' own components wait for their font, at several times the cost. A browser need not.
const Glyph = ({ name, size, color }) => {
  const [{ glyphMap, getFontFamily }, icon] = glyphOf(name);
  return (
    <span aria-hidden style={{ font: `${size}px ${getFontFamily()}`, color }}>
      {String.fromCodePoint(glyphMap[icon])}
    </span>
  );
};

export default Glyph;
