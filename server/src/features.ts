import { authFeature } from './auth/feature';
import { cardFeature } from './card/feature';
import { chainFeature } from './chain/feature';
import { drawsFeature } from './draws/feature';
import { listFeature } from './list/feature';
import { mediaFeature } from './media/feature';
import { membersFeature } from './members/feature';
import { offersFeature } from './offers/feature';
import type { Feature } from './platform/feature';
import { pointsFeature } from './points/feature';
import { privacyFeature } from './privacy/feature';
import { productsFeature } from './products/feature';
import { receiptsFeature } from './receipts/feature';
import { recipesFeature } from './recipes/feature';
import { rewardsFeature } from './rewards/feature';
import { storesFeature } from './stores/feature';
import { tillFeature } from './till/feature';

export const features: Feature[] = [
  authFeature,
  cardFeature,
  chainFeature,
  drawsFeature,
  listFeature,
  mediaFeature,
  membersFeature,
  offersFeature,
  pointsFeature,
  privacyFeature,
  productsFeature,
  receiptsFeature,
  recipesFeature,
  rewardsFeature,
  storesFeature,
  tillFeature,
];
