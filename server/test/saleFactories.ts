import { randomUUID } from 'node:crypto';

import { cardRoutes } from '@punnet/domain/card';
import { type TillLine, type TillReceipt, tillRoutes } from '@punnet/domain/till';
import sumBy from 'lodash/sumBy.js';

import { grantReward, type NewReward } from '../src/rewards/rewards';
import type { Server } from '../src/server';
import type { TestMember, TestTill } from './factories';
import type { TestResponse } from './testClient';
import { TEST_START_TIME } from './testClock';

interface TestSale extends Partial<Omit<TillReceipt, 'lines'>> {
  /** Each is one piece for 1.00 unless it says otherwise. */
  lines?: Partial<TillLine>[];
}

/** Posts a receipt whose total matches its lines, under a new reference. */
export function postTestReceipt(
  till: TestTill,
  { cardNumber }: Pick<TestMember, 'cardNumber'>,
  { lines: lineOverrides = [{}], ...overrides }: TestSale = {},
): Promise<TestResponse<typeof tillRoutes.postReceipt>> {
  const lines = lineOverrides.map(line => ({ qty: 1, amountCents: 100, ...line }));
  return till.call(tillRoutes.postReceipt, {
    body: {
      reference: randomUUID(),
      cardNumber,
      purchasedAt: TEST_START_TIME,
      totalCents: sumBy(lines, 'amountCents'),
      lines,
      ...overrides,
    },
  });
}

/** Scans the member's current QR code, and returns the scan's id. */
export async function scanTestCard(till: TestTill, member: TestMember): Promise<string> {
  const { token } = (await member.call(cardRoutes.refreshToken, { body: { keep: true } })).body;
  return (await till.call(tillRoutes.validateCard, { body: { token } })).body.scanId;
}

/** A voucher that was not bought with points. Returns its id. */
export function createTestReward(
  { context }: Server,
  { memberId }: Pick<TestMember, 'memberId'>,
  overrides: Partial<NewReward> = {},
): Promise<string> {
  return grantReward(context.db, {
    memberId,
    title: '€2 voucher',
    kind: 'voucher',
    source: 'game',
    valueCents: 200,
    isAutomatic: true,
    expiresOn: '2027-01-31',
    createdAt: context.clock.now(),
    ...overrides,
  });
}
