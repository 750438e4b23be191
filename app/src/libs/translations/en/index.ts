import { account } from './account';
import { card } from './card';
import { common } from './common';
import { home } from './home';
import { legal } from './legal';
import { offers } from './offers';
import { products } from './products';
import { profile } from './profile';
import { stores } from './stores';

export const en = { account, card, common, home, legal, offers, products, profile, stores };
