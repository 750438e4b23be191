import { type ColorScheme, palettes, sizes, spacing, textTokens } from '@punnet/brand/tokens';

/** Publishes the design tokens as CSS variables. */
export function applyTheme(colorScheme: ColorScheme, fontScale: number): void {
  const { style } = document.documentElement;

  for (const [name, color] of Object.entries(palettes[colorScheme])) {
    style.setProperty(`--color-${name}`, color);
  }
  for (const [name, length] of Object.entries({ ...spacing, ...sizes })) {
    style.setProperty(`--size-${name}`, `${length}px`);
  }
  for (const [name, token] of Object.entries(textTokens)) {
    const scale = Math.min(fontScale, token.maxScale);
    const font = `${token.fontSize * scale}px/${token.lineHeight * scale}px ${token.fontFamily}`;
    style.setProperty(`--font-${name}`, `${font}, sans-serif`);
  }
}
