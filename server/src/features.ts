import { authFeature } from './auth/feature';
import { cardFeature } from './card/feature';
import { chainFeature } from './chain/feature';
import { drawsFeature } from './draws/feature';
import { gameFeature } from './game/feature';
import { giftsFeature } from './gifts/feature';
import { listFeature } from './list/feature';
import { mediaFeature } from './media/feature';
import { membersFeature } from './members/feature';
import { offersFeature } from './offers/feature';
import { officeFeature } from './office/feature';
import type { Feature } from './platform/feature';
import { pointsFeature } from './points/feature';
import { createPrivacyFeature } from './privacy/feature';
import { productsFeature } from './products/feature';
import { quizFeature } from './quiz/feature';
import { receiptsFeature } from './receipts/feature';
import { recipesFeature } from './recipes/feature';
import { rewardsFeature } from './rewards/feature';
import { storesFeature } from './stores/feature';
import { tillFeature } from './till/feature';

const dataFeatures: Feature[] = [
  authFeature,
  cardFeature,
  chainFeature,
  drawsFeature,
  gameFeature,
  giftsFeature,
  listFeature,
  mediaFeature,
  membersFeature,
  offersFeature,
  officeFeature,
  pointsFeature,
  productsFeature,
  quizFeature,
  receiptsFeature,
  recipesFeature,
  rewardsFeature,
  storesFeature,
  tillFeature,
];

export const features: Feature[] = [...dataFeatures, createPrivacyFeature(dataFeatures)];
