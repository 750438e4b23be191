import {
  type ColorScheme,
  type Palette,
  palettes,
  textTokens,
  type TextToken,
  type TextVariant,
} from '@punnet/brand/tokens';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.4;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  text: Record<TextVariant, TextStyle>;
  /** Whether side-by-side layouts should stack. */
  isLargeText: boolean;
}

function scaleTextToken({ maxScale, ...style }: TextToken, fontScale: number): TextStyle {
  const scale = Math.min(fontScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

export function createTheme(colorScheme: ColorScheme, fontScale: number): Theme {
  return {
    colorScheme,
    colors: palettes[colorScheme],
    text: mapValues(textTokens, token => scaleTextToken(token, fontScale)),
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}

export const ThemeContext = createContext(createTheme('light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
