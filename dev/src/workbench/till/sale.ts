import type { RouteResponse } from '@punnet/domain/api';
import type { Reward } from '@punnet/domain/rewards';
import { type TillLine, tillRoutes } from '@punnet/domain/till';
import sumBy from 'lodash/sumBy.js';
import { v4 as createUuid } from 'uuid';

import { controlRoutes } from '../../controlRoutes';
import { buildRewardLine } from '../../demo/tillLines';
import type { HttpClient } from '../../httpClient';
import { controlClient } from '../clients';

export type Scan = RouteResponse<typeof tillRoutes.validateCard>;

export interface Sale {
  scan: Scan;
  productLines: TillLine[];
  /** The rewards to spend on payment. */
  rewards: Reward[];
}

export interface PaidSale {
  reference: string;
  cardNumber: string;
  lines: TillLine[];
  totalCents: number;
  pointsEarned: number;
}

function generateReference(): string {
  return `T01-${createUuid().slice(0, 8).toUpperCase()}`;
}

/** A reward worth more than what is left to pay is kept for another sale. */
export function priceSale(sale: Sale): { lines: TillLine[]; spentRewards: Reward[] } {
  const lines = [...sale.productLines];
  const spentRewards: Reward[] = [];
  for (const reward of sale.rewards) {
    const line = buildRewardLine(reward);
    if (sumBy([...lines, line], 'amountCents') >= 0) {
      lines.push(line);
      spentRewards.push(reward);
    }
  }
  return { lines, spentRewards };
}

async function postReceipt(
  till: HttpClient,
  receipt: { reference: string; cardNumber: string; lines: TillLine[] },
): Promise<PaidSale> {
  const { offsetMs } = await controlClient.call(controlRoutes.getClock);
  const purchasedAt = new Date(Date.now() + offsetMs).toISOString();
  const body = { ...receipt, purchasedAt, totalCents: sumBy(receipt.lines, 'amountCents') };
  const { pointsEarned } = await till.call(tillRoutes.postReceipt, { body });
  return { ...body, pointsEarned };
}

export async function paySale(till: HttpClient, sale: Sale): Promise<PaidSale> {
  const { scanId, cardNumber } = sale.scan;
  const { lines, spentRewards } = priceSale(sale);
  const reference = generateReference();
  try {
    for (const { id: rewardId } of spentRewards) {
      await till.call(tillRoutes.redeemReward, { body: { scanId, rewardId, reference } });
    }
    return await postReceipt(till, { reference, cardNumber, lines });
  } catch (error) {
    await till.call(tillRoutes.cancelSale, { params: { reference } });
    throw error;
  }
}

/** Repays the money, and gives back the rewards that the sale spent. */
export async function refundSale(till: HttpClient, sale: PaidSale): Promise<PaidSale> {
  await till.call(tillRoutes.cancelSale, { params: { reference: sale.reference } });
  return postReceipt(till, {
    reference: generateReference(),
    cardNumber: sale.cardNumber,
    lines: sale.lines.map(line => ({ ...line, amountCents: -line.amountCents })),
  });
}
