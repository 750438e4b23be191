import type { Fruit, GameBoard } from '@punnet/domain/game';

import { showConfetti } from './confetti';
import { Crate } from './crate';
import { fruits } from './fruits';
import { reportFinished } from './host';
import { getElement, setAction, setHeadline } from './page';

const GOAL = 'Find three of a kind';

export function startGame({ crates: contents, matchingFruit }: GameBoard): void {
  const shelves = getElement('crates');
  const crates = contents.map((fruit, index) => new Crate(fruit, index));

  function showWin(fruit: Fruit): void {
    crates.forEach(crate => crate.showMatch(fruit));
    showConfetti();
    setHeadline('Three of a kind!', `The ${fruits[fruit].pluralName} win you a voucher.`);
    setAction('See my voucher', 'brand', reportFinished);
  }

  function finishGame(): void {
    shelves.classList.add('is-finished');
    crates.forEach(crate => crate.open());
    if (matchingFruit) {
      showWin(matchingFruit);
    } else {
      setHeadline('No match this time', 'No fruit came up three times.');
      setAction('Continue', 'primary', reportFinished);
    }
  }

  function openCrate(crate: Crate): void {
    if (crate.isOpen) {
      return;
    }
    crate.open();

    const decidingCrates = crates.filter(({ fruit }) => !matchingFruit || fruit === matchingFruit);
    if (decidingCrates.every(({ isOpen }) => isOpen)) {
      finishGame();
      return;
    }
    const openCrates = crates.filter(({ isOpen }) => isOpen);
    const isPair = openCrates.some(other => other !== crate && other.fruit === crate.fruit);
    const contents = `${isPair ? 'More' : 'Some'} ${fruits[crate.fruit].pluralName}`;
    setHeadline(GOAL, `${contents}. ${openCrates.length} of ${crates.length} opened.`);
  }

  for (const crate of crates) {
    crate.button.addEventListener('click', () => openCrate(crate));
    shelves.append(crate.button);
  }
  setHeadline(GOAL, 'Open the crates in any order.');
  setAction('Open all', 'outline', finishGame);
}
