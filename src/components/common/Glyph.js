import { glyphOf } from './glyphSets';

const Glyph = ({ name, size, color }) => {
  const [IconSet, icon] = glyphOf(name);
  return <IconSet name={icon} size={size} color={color} aria-hidden />;
};

export default Glyph;
