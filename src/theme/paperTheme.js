import { DefaultTheme, configureFonts } from 'react-native-paper';
import { REGULAR } from './fonts';
import { PALETTES } from './palette';

// Importing Paper's own dark theme would bundle all of Paper.
const themed = (palette) => ({
  ...DefaultTheme,
  dark: palette.scheme === 'dark',
  fonts: configureFonts({
    config: { fontFamily: REGULAR, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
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
      Object.keys(DefaultTheme.colors.elevation).map((level) => [level, palette.card]),
    ),
  },
});

export const PAPER_THEMES = {
  light: themed(PALETTES.light),
  dark: themed(PALETTES.dark),
};
