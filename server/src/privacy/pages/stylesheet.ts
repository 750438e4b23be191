import {
  fontFamilies,
  type Palette,
  palettes,
  radii,
  sizes,
  spacing,
  textTokens,
  type TextVariant,
} from '@punnet/brand/tokens';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

function declareFont(variant: TextVariant): string {
  const { fontSize, lineHeight, fontFamily } = textTokens[variant];
  return `font: ${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif;`;
}

const fontFaces = Object.values(fontFamilies).map(
  family =>
    `@font-face { font-family: ${family}; src: url(brand/${family}.ttf); font-display: swap; }`,
);

export const STYLESHEET = `
${fontFaces.join('\n')}
:root { color-scheme: light dark; ${declareColors(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { ${declareFont('body')} background: var(--page); color: var(--ink); overflow-wrap: anywhere; }
header {
  ${declareFont('toolbar')}
  display: flex; align-items: center; justify-content: center; gap: ${spacing.sm}px;
  height: ${sizes.toolbar}px; border-bottom: 1px solid var(--hairline);
}
main, form { display: flex; flex-direction: column; gap: ${spacing.md}px; }
main { max-width: 440px; margin: auto; padding: ${spacing.xxl}px ${spacing.gutter}px; }
form { gap: ${spacing.xs}px; }
h1 { ${declareFont('display')} }
p { color: var(--muted); }
a, label, strong { ${declareFont('bodyStrong')} color: var(--ink); }
a { padding: ${spacing.md}px; color: var(--brandText); text-align: center; }
input, button { min-height: ${sizes.button}px; padding: 0 ${spacing.gutter}px; }
input {
  ${declareFont('body')}
  border: 1px solid var(--muted); border-radius: ${radii.input}px; background: var(--panel);
}
input[aria-invalid="true"] { border-color: var(--bad); }
button {
  ${declareFont('bodyStrong')}
  margin-top: ${spacing.md}px; border: 0; border-radius: ${radii.pill}px;
  background: var(--ink); color: var(--page); cursor: pointer;
}
button:active { opacity: 0.6; }
.destructive { background: var(--bad); }
.error { ${declareFont('smallStrong')} color: var(--bad); }
.disc {
  display: grid; place-items: center; width: 120px; height: 120px;
  border-radius: ${radii.pill}px; background: var(--peach);
}`;
