import { addDays, getInstantAt, getLocalDate } from '@punnet/domain/calendar';
import type { TillLine } from '@punnet/domain/till';
import { scanCard } from '@punnet/server/card/scans';
import { createTokenRefreshHandler } from '@punnet/server/card/tokens';
import { getChainDate } from '@punnet/server/chain/chainDate';
import type { ServerContext } from '@punnet/server/platform/context';
import { createReceiptHandler } from '@punnet/server/receipts/postReceipt';
import { findLatestReceipt } from '@punnet/server/receipts/receiptSummaries';
import { redeemReward } from '@punnet/server/rewards/redemptions';
import { listAvailableRewards } from '@punnet/server/rewards/rewards';
import rangeRight from 'lodash/rangeRight.js';
import sumBy from 'lodash/sumBy.js';

import { DEMO_STORE_CODE, getDemoId } from './demoIds';
import { buildLatestSaleLines, buildRegularSaleLines, DEPOSIT_RETURN_LINES } from './demoSales';
import { loadDemoRewards } from './loadRewards';
import { buildRewardLine } from './tillLines';

const WEEK_COUNT = 13;
/** Only sales older than this spend vouchers, which leaves the latest voucher to try out. */
const VOUCHER_SAVING_WEEK_COUNT = 5;
/** Stops a daily restart from adding the same shop each day. */
const MIN_GAP_DAYS = 4;

interface DemoCard {
  cardId: string;
  cardNumber: string;
}

interface DemoSale {
  date: string;
  time: string;
  storeCode: string;
  lines: TillLine[];
  spendsVoucher?: boolean;
}

/** Two shops a week up to yesterday, oldest first. */
function planSales(today: string): DemoSale[] {
  const regularSales = rangeRight(1, WEEK_COUNT + 1).flatMap(weeksAgo =>
    [
      { date: addDays(today, -7 * weeksAgo - 1), time: '18:37', storeCode: DEMO_STORE_CODE },
      { date: addDays(today, -7 * weeksAgo + 2), time: '10:48', storeCode: 'LYO2' },
    ].map(sale => ({
      ...sale,
      lines: buildRegularSaleLines(sale.date, sale.storeCode),
      spendsVoucher: weeksAgo > VOUCHER_SAVING_WEEK_COUNT,
    })),
  );
  const storeCode = DEMO_STORE_CODE;
  const yesterday = addDays(today, -1);
  return [
    ...regularSales,
    { date: addDays(today, -3), time: '11:05', storeCode, lines: DEPOSIT_RETURN_LINES },
    {
      date: yesterday,
      time: '18:12',
      storeCode,
      lines: buildLatestSaleLines(yesterday, storeCode),
    },
  ];
}

/** Makes the calls that a till would have made at the time of the sale. */
async function replaySale(context: ServerContext, card: DemoCard, sale: DemoSale): Promise<void> {
  const saleTime = getInstantAt(sale.date, sale.time, context.settings.chain.timeZone);
  const pastContext = { ...context, clock: { now: () => saleTime } };
  const storeId = getDemoId('store', sale.storeCode);
  const reference = `T03-${sale.date.replaceAll('-', '')}-${sale.time.replace(':', '')}`;
  const lines = [...sale.lines];

  if (sale.spendsVoucher) {
    const { token } = await createTokenRefreshHandler(pastContext)(card, { keep: true });
    const { scanId, memberId } = await scanCard(pastContext, storeId, token);
    const rewards = await listAvailableRewards(context.db, memberId, sale.date);
    for (const reward of rewards.filter(({ isAutomatic }) => isAutomatic)) {
      await redeemReward(pastContext, storeId, { scanId, rewardId: reward.id, reference });
      lines.push(buildRewardLine(reward));
    }
  }

  await createReceiptHandler(pastContext)(storeId, {
    reference,
    cardNumber: card.cardNumber,
    purchasedAt: saleTime.toISOString(),
    totalCents: sumBy(lines, 'amountCents'),
    lines,
  });
}

/** Adds three months of shopping, or the part of it that follows the member's latest receipt. */
export async function loadDemoReceipts(context: ServerContext, memberId: string): Promise<void> {
  const card = await context.db
    .selectFrom('card')
    .select(['id as cardId', 'number as cardNumber'])
    .where('memberId', '=', memberId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!card) {
    return;
  }

  const latestReceipt = await findLatestReceipt(context.db, memberId);
  const firstDate = latestReceipt
    ? addDays(getLocalDate(latestReceipt.receivedAt, latestReceipt.timeZone), MIN_GAP_DAYS)
    : '';
  for (const sale of planSales(getChainDate(context)).filter(({ date }) => date >= firstDate)) {
    await replaySale(context, card, sale);
  }
  if (!latestReceipt) {
    await loadDemoRewards(context, memberId);
  }
}
