@font-face {
  font-family: Barlow-Regular;
  src: url('@punnet/brand/fonts/Barlow-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('@punnet/brand/fonts/Barlow-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Barlow-Bold;
  src: url('@punnet/brand/fonts/Barlow-Bold.ttf');
  font-display: swap;
}

/* The drawings' own colours, which are the same in both themes. */
:root {
  --drawing-cream: #fff6e6;
  --drawing-gold: #ffbe2e;
  --drawing-leaf: #5daa3f;
  --drawing-berry: #f5473a;
  --drawing-wood: #a9692a;
  --drawing-wood-shade: #8a5420;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html,
body {
  height: 100%;
}

body {
  display: flex;
  flex-direction: column;
  background: var(--color-page);
  color: var(--color-ink);
  font: var(--font-body);
  text-align: center;
  text-rendering: geometricPrecision;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding-bottom: var(--size-md);
  overflow: hidden auto;
  background: var(--color-peach);
}

/* Two stripes a tile, each ending in a half disc. */
.awning {
  --stripe: calc(100vw / 9);
  flex: none;
  height: max(28px, 16vh - 48px);
  background: linear-gradient(90deg, var(--color-brand) 50%, white 0) 0 0 / calc(2 * var(--stripe));
  mask:
    linear-gradient(black, black) top / 100% calc(100% - var(--stripe) / 2) no-repeat,
    radial-gradient(closest-side, black 97%, transparent) left bottom / var(--stripe) var(--stripe)
      repeat-x;
}

header {
  margin-top: auto;
  padding: var(--size-sm) var(--size-gutter) 0;
}

h1 {
  font: var(--font-display);
}

p {
  color: var(--color-muted);
}

.shelves {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  row-gap: max(0px, 8vh - 40px);
  width: clamp(220px, 100vh - 200px, 100% - 2 * var(--size-gutter));
  margin: auto;
}

footer {
  padding: var(--size-md) var(--size-gutter);
}

button {
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:focus-visible {
  outline: 3px solid var(--color-ink);
  outline-offset: 2px;
}

.action {
  width: 100%;
  min-height: var(--size-button);
  border-radius: var(--size-button);
  font: var(--font-bodyStrong);
}

.action:active {
  opacity: 0.7;
}

.action[data-variant='outline'] {
  border: 1px solid;
}

.action[data-variant='primary'] {
  background: var(--color-ink);
  color: var(--color-page);
}

.action[data-variant='brand'] {
  background: var(--color-brand);
  color: var(--color-onBrand);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
