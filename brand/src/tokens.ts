const lightColors = {
  page: '#FFFFFF',
  panel: '#F5F5F5',
  hairline: '#E8E8EA',
  ink: '#2A2A2A',
  muted: '#626267',
  /** For fills only: as a text colour it has too little contrast. */
  brand: '#F08A24',
  onBrand: '#1E1206',
  brandText: '#A34B00',
  /** Brand text on an `ink` fill. */
  brandTextInverse: '#FFB873',
  peach: '#FFE9D4',
  good: '#256B2B',
  bad: '#B9271B',
  produce: '#E4F1D5',
  grocery: '#F6E9D7',
  cheese: '#FFF2C2',
  butcher: '#FCE1DD',
  fish: '#DCEEF6',
  /** The disc behind a cut-out picture. */
  halo: '#FFFFFF80',
  scrim: '#00000080',
  /** Scanners need black on white in both themes. */
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  ...lightColors,
  page: '#1C1C1E',
  panel: '#2A2A2A',
  hairline: '#3A3A3C',
  ink: '#F5F5F5',
  muted: '#B0B0B5',
  brandText: '#FFB873',
  brandTextInverse: '#A34B00',
  peach: '#3D2A18',
  good: '#8FD694',
  bad: '#FF9A8F',
  produce: '#27351F',
  grocery: '#382E22',
  cheese: '#3B341A',
  butcher: '#3E2523',
  fish: '#1E323B',
  halo: '#FFFFFF12',
  scrim: '#000000B3',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

/** PostScript names. Android falls back to the system font when `fontWeight` is also set. */
export const fontFamilies = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
} as const;

export interface TextToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** The largest system font scale that the style follows. Headings grow less than body text. */
  maxScale: number;
}

const { regular, medium, semiBold, bold } = fontFamilies;
const capitals = { fontFamily: bold, letterSpacing: 0.7, textTransform: 'uppercase' } as const;

export const textTokens = {
  timer: { fontFamily: bold, fontSize: 44, lineHeight: 52, maxScale: 1.2 },
  display: { fontFamily: bold, fontSize: 28, lineHeight: 33, maxScale: 1.35 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 28, maxScale: 1.5 },
  heading: { fontFamily: semiBold, fontSize: 19, lineHeight: 24, maxScale: 1.75 },
  instruction: { fontFamily: medium, fontSize: 24, lineHeight: 34, maxScale: 1.5 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 21, maxScale: 2 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 21, maxScale: 2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  price: { fontFamily: bold, fontSize: 19, lineHeight: 24, maxScale: 1.75 },
  smallStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  capitals: { ...capitals, fontSize: 12, lineHeight: 16, maxScale: 2 },
  tab: { ...capitals, fontSize: 11, lineHeight: 14, maxScale: 1.1 },
  toolbar: { fontFamily: semiBold, fontSize: 19, lineHeight: 24, maxScale: 1.2 },
  digits: { fontFamily: semiBold, fontSize: 19, lineHeight: 24, letterSpacing: 2, maxScale: 1.15 },
} as const satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof textTokens;

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, tile: 16, banner: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, toolbar: 56 } as const;
