* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--hairline);
  color: var(--ink);
  font:
    15px/1.35 Barlow-Regular,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2,
strong,
a,
button,
.figure,
.system-bars {
  font-family: Barlow-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  flex: 1;
  font-size: 24px;
}

h2,
.figure {
  font-size: 19px;
}

a {
  color: var(--brandText);
}

header a {
  margin-left: 8px;
}

button {
  min-height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: 18px;
  background: var(--panel);
  color: inherit;
  font-size: 14px;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.95);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button.primary {
  min-height: 44px;
  border-radius: 22px;
  background: var(--brand);
  color: var(--onBrand);
  font-size: 15px;
}

button[aria-pressed='true'] {
  background: var(--ink);
  color: var(--page);
}

.workbench {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 28px;
  padding: 16px 24px;
}

.controls {
  display: grid;
  flex: 1 1 340px;
  gap: 12px;
  max-width: 820px;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 12px;
}

.column,
.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.column {
  flex: 1 1 340px;
}

.panel {
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: var(--page);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row > button {
  flex: 1 1 auto;
}

.muted {
  color: var(--muted);
  font-size: 13px;
}

.error,
.success {
  padding: 10px 12px;
  border-radius: 12px;
}

.error {
  background: var(--butcher);
  color: var(--bad);
}

.success {
  background: var(--produce);
  color: var(--good);
}

.switch {
  display: flex;
  align-items: center;
  gap: 4px;
}

.switch > span {
  width: 68px;
  color: var(--muted);
}

.switch > button {
  flex: 1;
  min-height: 30px;
  padding: 0;
}

.messages {
  max-height: 420px;
  overflow-y: auto;
}

.messages summary {
  padding: 8px 0;
  border-top: 1px solid var(--hairline);
  cursor: pointer;
}

.messages iframe {
  width: 100%;
  height: 320px;
  border: 0;
}

.phone {
  position: relative;
  flex: none;
  width: 410px;
  height: clamp(620px, 100vh - 32px, 864px);
  overflow: hidden;
  border: 10px solid var(--onBrand);
  border-radius: 48px;
  background: var(--peach);
}

@media (min-width: 840px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

.phone > iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.system-bars {
  position: absolute;
  inset: 0;
  display: flex;
  justify-content: space-between;
  padding: 14px 30px;
  pointer-events: none;
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 7px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
