import type { GiftCampaignInput } from '@punnet/domain/gifts';
import { getChainDate } from '@punnet/server/chain/chainDate';
import { createGiftCampaign } from '@punnet/server/gifts/campaignWrites';
import type { ServerContext } from '@punnet/server/platform/context';
import { getProduct } from '@punnet/server/products/products';

import { getDemoId } from './demoIds';

interface DemoCampaign extends Pick<GiftCampaignInput, 'name' | 'trigger' | 'rewardTitle'> {
  productCode: string;
  /** `MM-DD`, for the trigger `date`. */
  monthDay?: string;
}

const CAMPAIGNS: DemoCampaign[] = [
  {
    name: 'Welcome gift',
    trigger: 'firstPurchase',
    rewardTitle: 'A fresh baguette',
    productCode: '5108',
  },
  {
    name: 'Anniversary gift',
    trigger: 'anniversary',
    rewardTitle: 'A bar of dark chocolate',
    productCode: '5107',
  },
  {
    name: 'Candlemas gift',
    trigger: 'date',
    monthDay: '02-02',
    rewardTitle: 'Six free-range eggs',
    productCode: '5103',
  },
  {
    name: 'Midsummer gift',
    trigger: 'date',
    monthDay: '06-21',
    rewardTitle: 'A punnet of strawberries',
    productCode: '4323',
  },
  {
    name: 'End-of-year gift',
    trigger: 'date',
    monthDay: '12-15',
    rewardTitle: 'A bag of clementines',
    productCode: '4450',
  },
];

function getNextDate(monthDay: string, today: string): string {
  const year = Number(today.slice(0, 4));
  return `${year}-${monthDay}` >= today ? `${year}-${monthDay}` : `${year + 1}-${monthDay}`;
}

export async function loadDemoGifts(context: ServerContext): Promise<void> {
  const { db } = context;
  const today = getChainDate(context);
  const existingCampaigns = await db.selectFrom('giftCampaign').select('id').execute();

  for (const { productCode, monthDay, ...campaign } of CAMPAIGNS) {
    const date = monthDay && getNextDate(monthDay, today);
    const id = getDemoId('giftCampaign', date ?? campaign.trigger);
    if (existingCampaigns.some(existing => existing.id === id)) {
      continue;
    }
    const { imageKey } = await getProduct(db, getDemoId('product', productCode));
    await createGiftCampaign(context, db, {
      ...campaign,
      id,
      imageKey,
      isActive: true,
      startsOn: date ?? today,
      endsOn: null,
      rewardKind: 'gift',
      valueCents: null,
      validityDays: 30,
    });
  }
}
