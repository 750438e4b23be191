import type {
  GameBoard,
  GamePageMessage,
  GamePageParameters,
  gameRoutes,
} from '@punnet/domain/game';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (message: GamePageMessage) => void };
  }
}

// Importing the route as a value would add its schemas and their libraries to the page.
const BOARD_PATH: typeof gameRoutes.getBoard.path = '/games/board';

export function getParameter(name: keyof GamePageParameters): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}

export async function fetchBoard(): Promise<GameBoard> {
  const response = await fetch(`..${BOARD_PATH}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ticket: getParameter('ticket') }),
  });
  if (!response.ok) {
    throw new Error(`POST ${BOARD_PATH} returned status ${response.status}`);
  }
  return (await response.json()) as GameBoard;
}

export function reportFinished(): void {
  window.ReactNativeWebView?.postMessage('finished');
}
