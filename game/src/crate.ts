import crateUrl from '@punnet/brand/drawings/slatted-crate.svg';
import lidUrl from '@punnet/brand/drawings/slatted-crate-lid.svg';
import type { Fruit } from '@punnet/domain/game';

import { fruits } from './fruits';

function createImage(className: string, src: string): HTMLImageElement {
  return Object.assign(new Image(), { className, src, alt: '', draggable: false });
}

export class Crate {
  readonly button = document.createElement('button');
  isOpen = false;

  constructor(
    readonly fruit: Fruit,
    private readonly index: number,
  ) {
    this.button.className = 'crate';
    this.button.style.setProperty('--index', String(index));
    this.button.setAttribute('aria-label', `Open crate ${index + 1}`);
    this.button.append(
      createImage('crate-fruit', fruits[fruit].imageUrl),
      createImage('crate-front', crateUrl),
      createImage('crate-lid', lidUrl),
    );
  }

  open(): void {
    const { pluralName } = fruits[this.fruit];
    this.isOpen = true;
    this.button.classList.add('is-open');
    this.button.setAttribute('aria-label', `Crate ${this.index + 1}: ${pluralName}`);
    // The `disabled` attribute would drop the keyboard focus.
    this.button.setAttribute('aria-disabled', 'true');
  }

  showMatch(matchingFruit: Fruit): void {
    this.button.classList.add(this.fruit === matchingFruit ? 'is-matched' : 'is-unmatched');
  }
}
