import { authRoutes } from '@punnet/domain/auth';
import { DAY_MS } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import { gameRoutes } from '@punnet/domain/game';
import { memberRoutes } from '@punnet/domain/members';
import { privacyRoutes, PURGE_DEADLINE_DAYS } from '@punnet/domain/privacy';
import { productRoutes } from '@punnet/domain/products';
import { quizRoutes } from '@punnet/domain/quiz';
import { tillRoutes } from '@punnet/domain/till';
import { createMemberAuthenticator } from '@punnet/server/auth/sessions';
import { replaceCard } from '@punnet/server/card/cards';
import { getChainDate } from '@punnet/server/chain/chainDate';
import { createGiftCampaign } from '@punnet/server/gifts/campaignWrites';
import { recordChange } from '@punnet/server/office/changeLog';
import { createTestTill } from '@punnet/server/test/factories';
import { findTablesContaining, listPurgeForeignKeys } from '@punnet/server/test/memberData';
import { SHARED_MEDIA_ENVIRONMENT } from '@punnet/server/test/sharedMedia';
import { createTestClient } from '@punnet/server/test/testClient';
import { setUpTestServer } from '@punnet/server/test/testServer';
import { sql } from 'kysely';
import difference from 'lodash/difference.js';
import { expect, it } from 'vitest';

import { DEMO_MEMBER_EMAIL } from './demoIds';
import { loadDemoAccounts, loadDemoContent } from './loadDemo';

const server = await setUpTestServer(SHARED_MEDIA_ENVIRONMENT);

async function signIn(email) {
  await server.guest.call(authRoutes.requestCode, { body: { email } });
  const code = await server.inbox.takeSignInCode(email);
  const { body } = await server.guest.call(authRoutes.verifyCode, { body: { email, code } });
  const caller = await createMemberAuthenticator(server.context)(body.token);
  return { ...body.member, ...caller, ...createTestClient(server.http, body.token) };
}

async function runDueWork() {
  await server.scheduler.runDueTasks();
  await server.waitForJobs();
}

function createGiftForToday() {
  return createGiftCampaign(server.context, server.db, {
    name: 'Epiphany gift',
    trigger: 'date',
    isActive: true,
    startsOn: getChainDate(server.context),
    endsOn: null,
    rewardTitle: 'A galette',
    rewardKind: 'gift',
    valueCents: null,
    validityDays: 7,
    imageKey: null,
  });
}

function recordCardReplacement(member) {
  return recordChange(
    server.db,
    {
      summary: 'Replaced a card',
      member: { id: member.id, reason: `${member.firstName} lost it` },
    },
    { staffEmail: 'admin@example.com', resource: 'members', createdAt: server.clock.now() },
  );
}

/** Adds the rows that the demo does not give its member. Returns the new card number. */
async function addRemainingActivity(member) {
  const newCardNumber = await replaceCard(server.db, member.cardId);
  await recordCardReplacement(member);
  const { token } = (await member.call(cardRoutes.refreshToken)).body;
  const till = await createTestTill(server);
  await till.call(tillRoutes.validateCard, { body: { token } });
  const [product] = (await member.call(productRoutes.listProducts)).body.items;
  await member.call(productRoutes.setFavourite, {
    params: { id: product.id },
    body: { isFavourite: true },
  });
  const { quiz } = (await member.call(quizRoutes.getCurrentQuiz)).body;
  await member.call(quizRoutes.startQuizAttempt, { params: { id: quiz.id } });
  await member.call(gameRoutes.createSession);
  await createGiftForToday();
  await server.guest.call(authRoutes.requestCode, { body: { email: member.email } });
  await member.call(memberRoutes.updateAccount, { body: { marketingConsent: true } });
  await runDueWork();
  // pg-boss archives by the system clock, which a test cannot move.
  await sql`insert into pgboss.archive select * from pgboss.job`.execute(server.db);
  return newCardNumber;
}

async function listMemberTables() {
  const referencingTables = (await listPurgeForeignKeys(server.db))
    .filter(foreignKey => ['member', 'card'].includes(foreignKey.parentTableName))
    .map(foreignKey => foreignKey.tableName);
  return [...referencingTables, 'member', 'sign_in_code', 'pgboss.job', 'pgboss.archive'];
}

it('leaves nothing that identifies a purged member in any table or log', async () => {
  await loadDemoContent(server.context);
  await loadDemoAccounts(server.context);
  const member = await signIn(DEMO_MEMBER_EMAIL);
  const newCardNumber = await addRemainingActivity(member);
  const { id, participantId, email, firstName, cardId, cardNumber } = member;
  const identifiers = [id, participantId, email, firstName, cardId, cardNumber, newCardNumber];
  expect(
    difference(await listMemberTables(), await findTablesContaining(server.db, identifiers)),
    'tables that need a row for the member, from the demo or addRemainingActivity',
  ).toEqual([]);

  await member.call(privacyRoutes.deleteAccount);
  server.clock.advance(PURGE_DEADLINE_DAYS * DAY_MS);
  await runDueWork();

  expect(await findTablesContaining(server.db, identifiers)).toEqual([]);
  const log = server.logLines.join('');
  expect(identifiers.filter(identifier => log.includes(identifier))).toEqual([]);
});
