import type { SignInPurpose } from '@punnet/server/platform/database/schema.generated';
import omit from 'lodash/omit.js';
import { readFile } from 'node:fs/promises';

import type { Route, UntypedRouteInput } from '@punnet/domain/api';
import { authRoutes, type Credentials } from '@punnet/domain/auth';
import { addMilliseconds } from '@punnet/domain/calendar';
import { cardRoutes } from '@punnet/domain/card';
import type { ChunkRoutes } from '@punnet/domain/chunks';
import { drawRoutes } from '@punnet/domain/draws';
import { gameRoutes } from '@punnet/domain/game';
import { mediaRoutes } from '@punnet/domain/media';
import {
  CSRF_HEADER,
  officeOfferRoutes,
  officeQuizRoutes,
  officeSessionRoutes,
  officeUnmatchedLineRoutes,
} from '@punnet/domain/office';
import { privacyRoutes } from '@punnet/domain/privacy';
import { productRoutes } from '@punnet/domain/products';
import { quizRoutes } from '@punnet/domain/quiz';
import { receiptRoutes } from '@punnet/domain/receipts';
import { recipeRoutes } from '@punnet/domain/recipes';
import { tillRoutes } from '@punnet/domain/till';
import { sendSignInCodeJob } from '@punnet/server/auth/signInCodeMail';
import { issueSignInCode } from '@punnet/server/auth/signInCodes';
import { runDueDraws } from '@punnet/server/draws/drawing';
import { createUnsubscribeUrl } from '@punnet/server/members/unsubscribeLink';
import { storeVideo } from '@punnet/server/platform/media/mediaStore';
import { resolveProjectPath } from '@punnet/server/platform/paths';
import { createTestDraw, TEST_DRAW } from '@punnet/server/test/drawFactories';
import {
  createTestMember,
  createTestProduct,
  createTestTill,
  type TestMember,
} from '@punnet/server/test/factories';
import { createTestPlayer, createTestQuiz } from '@punnet/server/test/quizFactories';
import { createTestReward, postTestReceipt, scanTestCard } from '@punnet/server/test/saleFactories';
import { createTestStaff } from '@punnet/server/test/staffFactories';
import type { TestClient } from '@punnet/server/test/testClient';
import type { TestServer } from '@punnet/server/test/testServer';
import uniqueId from 'lodash/uniqueId.js';

/** Sets up new state, and returns a request that succeeds on it. */
type RequestFactory = () => Promise<{ caller: TestClient; input: UntypedRouteInput }>;
type RouteFactories = [Route, RequestFactory][];

function listAccountFactories(server: TestServer): RouteFactories {
  const { context, guest } = server;

  async function issueCode(email: string, purpose: SignInPurpose): Promise<Credentials> {
    const codeId = await issueSignInCode(server.db, email, purpose, server.clock.now());
    await sendSignInCodeJob.run(context, codeId);
    return { email, code: await server.inbox.takeSignInCode(email) };
  }

  const createSignUp: RequestFactory = async () => {
    const credentials = await issueCode(`${uniqueId('newcomer')}@example.com`, 'member');
    return {
      caller: guest,
      input: { body: { ...credentials, firstName: 'Ana', acceptRules: true } },
    };
  };

  const createStaffSignIn: RequestFactory = async () => {
    const { email } = await createTestStaff(server);
    const body = await issueCode(email, 'staff');
    return { caller: guest, input: { headers: { [CSRF_HEADER]: '1' }, body } };
  };

  const createDeletion: RequestFactory = async () => {
    const { email } = await createTestMember(server);
    return { caller: guest, input: { body: await issueCode(email, 'deletion') } };
  };

  const createUnsubscription: RequestFactory = async () => {
    const { memberId } = await createTestMember(server);
    const { searchParams } = new URL(createUnsubscribeUrl(context.settings, memberId));
    return { caller: guest, input: { query: Object.fromEntries(searchParams) } };
  };

  return [
    [authRoutes.verifyCode, createSignUp],
    [officeSessionRoutes.signIn, createStaffSignIn],
    [privacyRoutes.submitDeletionPage, createDeletion],
    [privacyRoutes.getUnsubscribePage, createUnsubscription],
    [privacyRoutes.unsubscribe, createUnsubscription],
  ];
}

async function listSaleFactories(server: TestServer): Promise<RouteFactories> {
  const till = await createTestTill(server);
  const member = await createTestMember(server);

  const createActivation: RequestFactory = async () => {
    const { next } = (await member.call(cardRoutes.refreshToken)).body;
    return { caller: member, input: { body: { activate: next } } };
  };

  const createScan: RequestFactory = async () => {
    const { token } = (await member.call(cardRoutes.refreshToken)).body;
    return { caller: till, input: { body: { token } } };
  };

  const createRedemption: RequestFactory = async () => {
    const scanId = await scanTestCard(till, member);
    const rewardId = await createTestReward(server, member);
    return { caller: till, input: { body: { scanId, rewardId, reference: uniqueId('sale') } } };
  };

  const createUsage: RequestFactory = async () => {
    const { id: productId, code } = await createTestProduct(server);
    const { id } = (await postTestReceipt(till, member, { lines: [{ code }] })).body;
    return { caller: member, input: { params: { id, productId }, body: { state: 'used' } } };
  };

  return [
    [cardRoutes.refreshToken, createActivation],
    [tillRoutes.validateCard, createScan],
    [tillRoutes.redeemReward, createRedemption],
    [receiptRoutes.setUsageState, createUsage],
  ];
}

async function listDrawFactories(server: TestServer): Promise<RouteFactories> {
  const { storeId } = await createTestTill(server);
  const productIds = [(await createTestProduct(server)).id];
  const contest = { slotCount: 8, valueLimitCents: 6000, houseProductIds: productIds };
  const contestId = await createTestDraw(server, { kind: 'basket', contest });
  const basketInput = { params: { id: contestId }, body: { productIds } };

  async function createEntrant(drawId: string): Promise<TestMember> {
    const member = await createTestMember(server);
    await member.call(drawRoutes.enterDraw, { params: { id: drawId } });
    return member;
  }

  const createClaim: RequestFactory = async () => {
    const closesAt = addMilliseconds(server.clock.now(), 1).toISOString();
    const id = await createTestDraw(server, { closesAt });
    const winner = await createEntrant(id);
    server.clock.set(closesAt);
    await runDueDraws(server.context);
    return { caller: winner, input: { params: { id }, body: { storeId } } };
  };

  return [
    [
      drawRoutes.enterDraw,
      async () => ({ caller: await createTestMember(server), input: basketInput }),
    ],
    [
      drawRoutes.saveBasket,
      async () => ({ caller: await createEntrant(contestId), input: basketInput }),
    ],
    [drawRoutes.claimPrize, createClaim],
  ];
}

async function listPlayFactories(server: TestServer): Promise<RouteFactories> {
  const quiz = await createTestQuiz(server);
  const params = { id: quiz.id };

  const createAnswer: RequestFactory = async () => {
    const player = await createTestPlayer(server, quiz);
    await player.startAttempt();
    return { caller: player, input: { params, body: { questionIndex: 0, choiceIndex: 0 } } };
  };

  const createNextQuestion: RequestFactory = async () => {
    const player = await createTestPlayer(server, quiz);
    await player.startAttempt();
    await player.answerQuestion(0);
    return { caller: player, input: { params, body: { questionIndex: 1 } } };
  };

  const createBoard: RequestFactory = async () => {
    const member = await createTestMember(server);
    const { ticket } = (await member.call(gameRoutes.createSession)).body;
    return { caller: server.guest, input: { body: { ticket } } };
  };

  return [
    [quizRoutes.answerQuizQuestion, createAnswer],
    [quizRoutes.openQuizQuestion, createNextQuestion],
    [gameRoutes.getBoard, createBoard],
  ];
}

async function listContentFactories(server: TestServer): Promise<RouteFactories> {
  const { context, guest } = server;
  const editor = await createTestStaff(server);
  const quiz = await createTestQuiz(server);

  function createChunkFactory({ getManifest }: ChunkRoutes<unknown>): RequestFactory {
    return async () => {
      const [hash = ''] = (await guest.call(getManifest)).body.chunkHashes;
      return { caller: guest, input: { params: { hash } } };
    };
  }

  const createVideo: RequestFactory = async () => {
    const video = await readFile(resolveProjectPath('dev/videos/simmer-rice.mp4'));
    const key = await storeVideo(context.settings.mediaDirectory, video);
    return { caller: guest, input: { params: { key } } };
  };

  const createOffer: RequestFactory = async () => {
    const { id: productId } = await createTestProduct(server);
    const prices = { priceCents: 279, regularPriceCents: 399 };
    const dates = { validFrom: '2027-01-04', validTo: '2027-01-10' };
    const body = { ...prices, ...dates, productId, title: 'Clementines', storeIds: [] };
    return { caller: editor, input: { body } };
  };

  const createAlias: RequestFactory = async () => {
    const { id: productId } = await createTestProduct(server);
    return {
      caller: editor,
      input: { body: { productId, kind: 'code', value: uniqueId('ALIAS') } },
    };
  };

  const createQuiz: RequestFactory = async () => {
    // No two quizzes may close at the same time.
    const closesAt = new Date(Date.parse(TEST_DRAW.closesAt) + Number(uniqueId())).toISOString();
    const body = { ...omit(quiz, 'id'), drawId: await createTestDraw(server, { closesAt }) };
    return { caller: editor, input: { body } };
  };

  return [
    [productRoutes.getChunk, createChunkFactory(productRoutes)],
    [recipeRoutes.getChunk, createChunkFactory(recipeRoutes)],
    [mediaRoutes.getMediaUrl, createVideo],
    [mediaRoutes.getVideoPlayer, createVideo],
    [officeOfferRoutes.create, createOffer],
    [officeUnmatchedLineRoutes.link, createAlias],
    [officeQuizRoutes.create, createQuiz],
  ];
}

/** For the routes whose valid input cannot be generated from a schema, or works only once. */
export async function createRequestFactories(
  server: TestServer,
): Promise<Map<Route, RequestFactory>> {
  return new Map([
    ...listAccountFactories(server),
    ...(await listSaleFactories(server)),
    ...(await listDrawFactories(server)),
    ...(await listPlayFactories(server)),
    ...(await listContentFactories(server)),
  ]);
}
