import { authFeature } from './auth/feature';
import { cardFeature } from './card/feature';
import { chainFeature } from './chain/feature';
import { mediaFeature } from './media/feature';
import { membersFeature } from './members/feature';
import { offersFeature } from './offers/feature';
import type { Feature } from './platform/feature';
import { productsFeature } from './products/feature';
import { storesFeature } from './stores/feature';
import { tillFeature } from './till/feature';

export const features: Feature[] = [
  authFeature,
  cardFeature,
  chainFeature,
  mediaFeature,
  membersFeature,
  offersFeature,
  productsFeature,
  storesFeature,
  tillFeature,
];
