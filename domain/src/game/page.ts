export const GAME_PAGE_PATH = '/game/';

/** The page's URL fragment, which a browser never sends to a server or a proxy. */
export type GamePageParameters = Record<'ticket' | 'colorScheme' | 'fontScale', string>;

/** What the page posts to the app. It holds no result, which the app has from the server. */
export type GamePageMessage = 'finished';

export function buildGamePagePath(parameters: GamePageParameters): string {
  const fragment = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${GAME_PAGE_PATH}#${fragment}`;
}
