import { account } from './account';
import { card } from './card';
import { common } from './common';
import { draws } from './draws';
import { game } from './game';
import { home } from './home';
import { legal } from './legal';
import { list } from './list';
import { offers } from './offers';
import { products } from './products';
import { profile } from './profile';
import { quiz } from './quiz';
import { receipts } from './receipts';
import { recipes } from './recipes';
import { rewards } from './rewards';
import { stores } from './stores';

export const en = {
  account,
  card,
  common,
  draws,
  game,
  home,
  legal,
  list,
  offers,
  products,
  profile,
  quiz,
  receipts,
  recipes,
  rewards,
  stores,
};
