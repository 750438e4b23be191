import GiftDrawing from '@punnet/brand/drawings/gift.svg';
import PriceTagDrawing from '@punnet/brand/drawings/price-tag.svg';
import VoucherDrawing from '@punnet/brand/drawings/voucher.svg';
import type { RewardKind } from '@punnet/domain/rewards';

import type { DrawingSource } from '../../components/Drawing';

/** For a reward without a picture of its own. */
export const rewardDrawings: Record<RewardKind, DrawingSource> = {
  gift: GiftDrawing,
  voucher: VoucherDrawing,
  discount: PriceTagDrawing,
};
