import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

// Ionicons has no scooter.
const KIND_GLYPHS = { bike: [Ionicons, 'bicycle'], scooter: [MaterialIcons, 'electric-scooter'] };

/** The icon set that draws a kind or an Ionicons name, and the icon's name there. */
export const glyphOf = (name) => KIND_GLYPHS[name] ?? [Ionicons, name];
