.till {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.till-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 84px auto;
  align-items: end;
  gap: 8px;
}

.till-form :is(select, input) {
  width: 100%;
  height: 36px;
  padding: 0 8px;
  border: 0;
  border-radius: 12px;
  background: var(--panel);
  color: inherit;
  font: inherit;
}

.till-reward {
  display: flex;
  align-items: baseline;
  gap: 6px;
  accent-color: var(--ink);
}

.till-lines {
  margin: 0;
  padding: 0;
}

.till-lines li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid var(--hairline);
}

.till-lines div {
  flex: 1;
}

.till-lines strong {
  min-width: 56px;
  text-align: right;
}
