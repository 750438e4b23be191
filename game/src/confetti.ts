const PIECE_COUNT = 60;

function createPiece(): HTMLElement {
  const piece = document.createElement('span');
  for (const name of ['--position', '--drift', '--delay']) {
    piece.style.setProperty(name, Math.random().toFixed(3));
  }
  return piece;
}

export function showConfetti(): void {
  const layer = document.createElement('div');
  layer.className = 'confetti';
  layer.append(...Array.from({ length: PIECE_COUNT }, createPiece));
  document.body.append(layer);
}
