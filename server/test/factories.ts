import { randomUUID } from 'node:crypto';

import type { SignUpDetails } from '@punnet/domain/auth';
import type { Store } from '@punnet/domain/stores';
import uniqueId from 'lodash/uniqueId.js';

import { createMemberAuthenticator, createSession } from '../src/auth/sessions';
import { createMember } from '../src/members/members';
import { createOffers, type NewOffer } from '../src/offers/offerWrites';
import type { MemberCaller } from '../src/platform/http/callers';
import { createProduct, type NewProduct } from '../src/products/productWrites';
import type { Server } from '../src/server';
import { createStore } from '../src/stores/stores';
import { createTillKey } from '../src/till/tillKeys';
import { createTestClient, type TestClient } from './testClient';

export interface TestMember extends MemberCaller, TestClient {
  email: string;
  sessionToken: string;
}

export interface TestTill extends TestClient {
  key: string;
  storeId: string;
}

/** A signed-in member. */
export async function createTestMember(
  { context, http }: Server,
  overrides: Partial<SignUpDetails & { email: string }> = {},
): Promise<TestMember> {
  const now = context.clock.now();
  const email = overrides.email ?? `${uniqueId('member')}@example.com`;
  const details = { firstName: 'Ana', acceptRules: true as const, ...overrides, email };
  const memberId = await createMember(context.db, details, now);
  const sessionToken = await createSession(context.db, memberId, now);
  const caller = await createMemberAuthenticator(context)(sessionToken);
  return { ...caller, ...createTestClient(http, sessionToken), email, sessionToken };
}

export async function createTestStore(
  { context }: Server,
  overrides: Partial<Store> = {},
): Promise<Store> {
  const store = await createStore(context.db, {
    code: uniqueId('STORE'),
    name: 'Lyon Croix-Rousse',
    addressLines: ['1 place du Marché'],
    postcode: '69004',
    city: 'Lyon',
    lat: 45.77,
    lng: 4.83,
    timeZone: 'Europe/Paris',
    hours: [],
    exceptions: [],
    notices: [],
    ...overrides,
  });
  context.contentCache.clear();
  return store;
}

/** A till of the given store, or of a new one. */
export async function createTestTill(server: Server, existingStoreId?: string): Promise<TestTill> {
  const storeId = existingStoreId ?? (await createTestStore(server)).id;
  const key = await createTillKey(server.context.db, storeId, server.context.clock.now());
  return { ...createTestClient(server.http, key), key, storeId };
}

export async function createTestProduct(
  { context }: Server,
  overrides: Partial<NewProduct> = {},
): Promise<NewProduct & { id: string }> {
  const product: NewProduct = {
    code: uniqueId('PLU'),
    name: 'Clementines',
    department: 'produce',
    origin: 'Corsica',
    unit: 'kg',
    priceCents: 399,
    portionLabel: '1 kg',
    portionValueCents: 399,
    description: 'Picked with their leaves.',
    seasonMonths: [],
    tips: 'Dry the peel to scent a stew',
    advice: { choose: '', store: '', freeze: '', cook: '', useUp: '' },
    storage: 'fridge',
    alternateCodes: [],
    tillLabels: [],
    ...overrides,
  };
  const id = await createProduct(context.db, product);
  context.contentCache.clear();
  return { ...product, id };
}

/** An offer in every store, for the week of TEST_START_TIME. */
export async function createTestOffer(
  server: Server,
  overrides: Partial<NewOffer> = {},
): Promise<NewOffer & { id: string }> {
  const offer = {
    id: randomUUID(),
    productId: overrides.productId ?? (await createTestProduct(server)).id,
    title: 'Clementines',
    priceCents: 279,
    regularPriceCents: 399,
    validFrom: '2027-01-04',
    validTo: '2027-01-10',
    storeIds: [],
    ...overrides,
  };
  await createOffers(server.context.db, [offer]);
  server.context.contentCache.clear();
  return offer;
}
