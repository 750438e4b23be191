import type { DemoProduct } from '../types';
import { butcherProducts } from './butcher';
import { cheeseProducts } from './cheese';
import { fishProducts } from './fish';
import { fruitProducts } from './fruit';
import { groceryProducts } from './grocery';
import { vegetableProducts } from './vegetables';

export const demoProducts: DemoProduct[] = [
  ...fruitProducts,
  ...vegetableProducts,
  ...groceryProducts,
  ...cheeseProducts,
  ...butcherProducts,
  ...fishProducts,
];
