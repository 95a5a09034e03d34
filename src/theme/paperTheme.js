import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import { REGULAR } from './fonts';
import { PALETTES } from './palette';

const themed = (base, palette) => ({
  ...base,
  fonts: configureFonts({
    config: { fontFamily: REGULAR, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...base.colors,
    primary: palette.accent,
    onPrimary: palette.onAccent,
    secondaryContainer: palette.chipOff,
    onSecondaryContainer: palette.onChipOff,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.secondary,
    outline: palette.hairline,
    inverseSurface: palette.toast,
    inverseOnSurface: palette.onToast,
    inversePrimary: palette.accent,
    elevation: Object.fromEntries(
      Object.keys(base.colors.elevation).map((level) => [level, palette.card]),
    ),
  },
});

export const PAPER_THEMES = {
  light: themed(MD3LightTheme, PALETTES.light),
  dark: themed(MD3DarkTheme, PALETTES.dark),
};
