import shuffle from 'lodash/shuffle.js';
import times from 'lodash/times.js';

import { type Fruit, fruitSchema } from './schemas';

const CRATE_COUNT = 9;
const MATCH_SIZE = 3;

/** Lays out a result that is already decided. Only a winning layout has three of a kind. */
export function generateCrates(isWin: boolean): Fruit[] {
  const fruits = shuffle(fruitSchema.options);
  const winningFruits = fruits.splice(0, isWin ? 1 : 0);
  const match = winningFruits.flatMap(fruit => times(MATCH_SIZE, () => fruit));
  const fillers = fruits.flatMap(fruit => times(MATCH_SIZE - 1, () => fruit));
  return shuffle([...match, ...shuffle(fillers)].slice(0, CRATE_COUNT));
}

export function findMatchingFruit(crates: Fruit[]): Fruit | undefined {
  return crates.find(fruit => crates.filter(other => other === fruit).length >= MATCH_SIZE);
}
