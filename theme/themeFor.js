import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaults } from 'react-native-paper';
import { FRUITS, SCHEMES, STATUS_FILLS, TINT, tint } from './colors.js';
import { FONT } from './tokens.js';

function paperTheme(isDark, colors) {
  const { page, card, border, text, secondary, accent, caution, scrim } = colors;
  return {
    ...PaperDefaults,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...PaperDefaults.colors,
      primary: accent,
      onPrimary: page,
      primaryContainer: tint(accent, TINT.badge),
      background: page,
      surface: card,
      surfaceVariant: card,
      onSurface: text,
      onSurfaceVariant: secondary,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: page,
      outline: border,
      outlineVariant: border,
      error: caution,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

function navigationTheme(base, { page, border, text, accent }) {
  return {
    ...base,
    colors: { ...base.colors, primary: accent, background: page, card: page, text, border },
  };
}

function createTheme(scheme, fruit) {
  const colors = { ...SCHEMES[scheme], accent: FRUITS[fruit][scheme], tile: FRUITS[fruit].tile };
  const isDark = scheme === 'dark';
  return {
    scheme,
    colors,
    fills: { ...colors, ...STATUS_FILLS },
    paper: paperTheme(isDark, colors),
    navigation: navigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
  };
}

const themes = {};

export function themeFor(scheme, fruit) {
  return (themes[`${scheme} ${fruit}`] ??= createTheme(scheme, fruit));
}
