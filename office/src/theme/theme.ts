import type { ThemeOptions } from '@mui/material';
import { type ColorScheme, type Palette as Tokens, palettes } from '@punnet/brand/tokens';

import { createComponentOverrides } from './components';

declare module '@mui/material/styles' {
  interface Palette {
    /** The brand's colours, for `sx`: `bgcolor: 'tokens.peach'`. */
    tokens: Tokens;
  }
  interface PaletteOptions {
    tokens?: Tokens;
  }
}

export function createOfficeTheme(mode: ColorScheme): ThemeOptions {
  const tokens = palettes[mode];
  return {
    palette: {
      mode,
      tokens,
      primary: { main: tokens.brandText, contrastText: tokens.page },
      secondary: { main: tokens.ink, contrastText: tokens.page },
      error: { main: tokens.bad, contrastText: tokens.page },
      warning: { main: tokens.brandText, contrastText: tokens.page },
      success: { main: tokens.good, contrastText: tokens.page },
      background: { default: tokens.page, paper: tokens.page },
      text: { primary: tokens.ink, secondary: tokens.muted },
      divider: tokens.hairline,
    },
    // `sx` multiplies a radius by this value, so that it takes the brand's radii as they are.
    shape: { borderRadius: 1 },
    shadows: Array(25).fill('none') as ThemeOptions['shadows'],
    typography: {
      fontFamily: 'Barlow, sans-serif',
      h1: { fontSize: '2rem', fontWeight: 700, lineHeight: 1.2 },
      h2: { fontSize: '1.2rem', fontWeight: 600, lineHeight: 1.3 },
      h3: { fontSize: '1rem', fontWeight: 600, lineHeight: 1.3 },
      body2: { fontSize: '0.95rem' },
      caption: { fontSize: '0.82rem', lineHeight: 1.4 },
      overline: { fontWeight: 700, letterSpacing: 0.7, lineHeight: 1.4 },
      button: { fontSize: '0.95rem', fontWeight: 600, textTransform: 'none' },
    },
    components: createComponentOverrides(tokens),
  };
}
