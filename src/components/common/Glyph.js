import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';

const KIND_GLYPHS = { bike: 'bicycle', car: 'car' };

/** An Ionicons name or a kind. Ionicons has no scooter. */
const Glyph = ({ name, size, color }) =>
  name === 'scooter' ? (
    <MaterialIcons name="electric-scooter" size={size} color={color} aria-hidden />
  ) : (
    <Ionicons name={KIND_GLYPHS[name] ?? name} size={size} color={color} aria-hidden />
  );

export default memo(Glyph);
