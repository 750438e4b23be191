import { startGame } from './game';
import { fetchBoard, getParameter, reportFinished } from './host';
import { setAction, setHeadline } from './page';
import { applyTheme } from './theme';

function applyAppTheme(): void {
  const colorScheme = getParameter('colorScheme') === 'dark' ? 'dark' : 'light';
  applyTheme(colorScheme, Number(getParameter('fontScale')) || 1);
}

function showLoadFailure(): void {
  setHeadline('The crates are stuck', 'Your play still counts, and its result is ready.');
}

applyAppTheme();
window.addEventListener('hashchange', applyAppTheme);

setAction('Show my result', 'outline', reportFinished);
fetchBoard().then(startGame, showLoadFailure);
