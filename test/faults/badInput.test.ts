import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';
import { loadDemoAccounts, loadDemoContent } from '@punnet/dev/demo/loadDemo';
import { errorResponseSchema } from '@punnet/domain/api';
import { importKindSchema } from '@punnet/domain/imports';
import { routeTable } from '@punnet/domain/routeTable';
import { createSession } from '@punnet/server/auth/sessions';
import { findMemberIdByEmail } from '@punnet/server/members/members';
import { createTestMember, createTestTill } from '@punnet/server/test/factories';
import { SHARED_MEDIA_ENVIRONMENT } from '@punnet/server/test/sharedMedia';
import { createTestStaff } from '@punnet/server/test/staffFactories';
import { createTestClient } from '@punnet/server/test/testClient';
import { setUpTestServer } from '@punnet/server/test/testServer';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import set from 'lodash/set.js';
import sortBy from 'lodash/sortBy.js';
import uniqueId from 'lodash/uniqueId.js';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { listMutations, serializeBody } from './mutations';
import { createRequestFactories } from './requestFactories';
import { generateSample, getInputSchema, SEED, selectIdsByTable } from './sampleInputs';

/** Every mutation that a schema accepts is sent, and this many of those it rejects. */
const REJECTED_SAMPLES_PER_FIELD = 6;

const server = await setUpTestServer({
  ...SHARED_MEDIA_ENVIRONMENT,
  SIGN_IN_REQUESTS_PER_IP_PER_MINUTE: '1000000',
});

const fileRoutes = routeTable.filter(route => isFileBody(route.body));

function isFileBody(schema) {
  return schema instanceof z.ZodCustom;
}

function hasInput({ params, query, headers, body }) {
  return Boolean(params ?? query ?? headers ?? body);
}

function convertToJsonSchema(schema) {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

async function loadDemo() {
  const { context } = server;
  await loadDemoContent(context);
  await loadDemoAccounts(context);
  await server.scheduler.runDueTasks();
}

async function createCallers(memberId) {
  const sessionToken = await createSession(server.db, memberId, server.clock.now());
  return {
    guest: server.guest,
    member: createTestClient(server.http, sessionToken),
    till: await createTestTill(server),
    editor: await createTestStaff(server, 'editor'),
    admin: await createTestStaff(server, 'admin'),
  };
}

async function createFieldValues() {
  const shopper = await createTestMember(server);
  const { imageKey } = await server.db.selectFrom('product').select('imageKey').executeTakeFirst();
  return {
    cardNumber: shopper.cardNumber,
    imageKey,
    email: 'sample@example.com',
    code: '123456',
    postcode: '69004',
    week: '2027-01-04',
    alternateCodes: [],
    tillLabels: [],
  };
}

function sendRequest(caller, route, input) {
  if (!route.body) {
    return caller.call(route, input);
  }
  const headers = { ...input.headers, 'content-type': 'application/json' };
  return caller.call(route, { ...input, headers, body: serializeBody(input.body) });
}

/** Inputs made from the records of a back-office collection, which fit its write routes. */
async function listRecordInputs(caller, route, generatedInput) {
  const collectionPath = route.path.replace(/\/:id$/, '');
  const listRoute = routeTable.find(
    ({ method, path }) => method === 'GET' && path === collectionPath,
  );
  if (!listRoute || !route.body) {
    return [];
  }
  const { items = [] } = (await caller.call(listRoute, { params: generatedInput.params })).body;
  return items.map(record => ({
    ...generatedInput,
    params: { id: record.id },
    body: route.body.safeParse({ ...generatedInput.body, ...record }).data,
  }));
}

/** An input with which `route` succeeds. */
async function findValidInput(caller, route, samples) {
  const schema = getInputSchema(route);
  const generatedInput = generateSample(convertToJsonSchema(schema), samples);
  delete generatedInput.query?.cursor;
  delete generatedInput.query?.version;
  const ids = generatedInput.params?.id ? [...samples.idsByTable.values()].flat() : [];
  const candidates = [
    generatedInput,
    ...(await listRecordInputs(caller, route, generatedInput)),
    ...ids.map(id => set(cloneDeep(generatedInput), 'params.id', id)),
  ].filter(candidate => schema.safeParse(candidate).success);

  for (const candidate of candidates) {
    const { status } = await sendRequest(caller, route, renewUniqueFields(route, candidate));
    if (status < 400) {
      return candidate;
    }
  }
  return generatedInput;
}

async function findRequestFactory(caller, route, samples) {
  const input = await findValidInput(caller, route, samples);
  return async () => ({ caller, input });
}

/** Otherwise each creation after the first would stop at the conflict. */
function renewUniqueFields(route, input) {
  const renewedInput = cloneDeep(input);
  for (const fieldName of ['code', 'reference', 'email']) {
    if (route.status === 201 && input.body?.[fieldName]) {
      renewedInput.body[fieldName] = uniqueId() + input.body[fieldName];
    }
  }
  return renewedInput;
}

function applyMutation(route, validInput, { path, value }) {
  // A URL or a header carries only well-formed text.
  const sentValue = path[0] === 'body' ? value : String(value).toWellFormed();
  return set(renewUniqueFields(route, validInput), path, sentValue);
}

async function expectSuccess(route, { caller, input }) {
  const { status, body } = await sendRequest(caller, route, renewUniqueFields(route, input));
  const hint = `${route.method} ${route.path} gave ${body.code}. Add it to requestFactories.`;
  expect.soft(status, hint).toBeLessThan(400);
}

/** Any 4xx but 401, on which the app signs out. */
function expectClearRefusal({ status, body }, route, description) {
  const isPage = route.responseType?.startsWith('text/html') && Buffer.isBuffer(body);
  const isClear = isPage || errorResponseSchema.safeParse(body).success;
  expect
    .soft({ status: String(status), isClear }, `${route.method} ${route.path} ${description}`)
    .toEqual({ status: expect.stringMatching(/^4(?!01)/), isClear: true });
}

function describeMutation({ path, value }) {
  return `with ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
}

/** Each mutation that the schema accepts gets a new request, so that no conflict stops it early. */
async function sendMutations(route, createValidRequest) {
  const { caller, input: validInput } = await createValidRequest();
  const schema = getInputSchema(route);
  const cases = listMutations(convertToJsonSchema(schema), validInput)
    .filter(({ path: [part, fieldName] }) => route[part] && (part === 'body' || fieldName))
    .map(mutation => ({ ...mutation, input: applyMutation(route, validInput, mutation) }));
  const [acceptedCases, rejectedCases] = partition(cases, ({ input }) => {
    const json = serializeBody(input.body);
    return schema.safeParse({ ...input, body: json ? JSON.parse(json) : null }).success;
  });

  for (const testCase of acceptedCases) {
    const request = await createValidRequest();
    const input = applyMutation(route, request.input, testCase);
    const response = await sendRequest(request.caller, route, input);
    if (response.status >= 400) {
      expectClearRefusal(response, route, describeMutation(testCase));
    }
  }

  const sampledCases = Object.values(groupBy(rejectedCases, 'path')).flatMap((fieldCases, index) =>
    fc.sample(fc.constantFrom(...fieldCases), {
      seed: SEED + index + routeTable.indexOf(route),
      numRuns: REJECTED_SAMPLES_PER_FIELD,
    }),
  );
  for (const testCase of sampledCases) {
    const response = await sendRequest(caller, route, testCase.input);
    expectClearRefusal(response, route, describeMutation(testCase));
  }
}

it('accepts or clearly refuses each mutation of a valid request, on every route', async () => {
  await loadDemo();
  // Read before the callers exist, so that no request deletes or demotes one of them.
  const idsByTable = await selectIdsByTable(server.db);
  const callers = await createCallers(await findMemberIdByEmail(server.db, DEMO_MEMBER_EMAIL));
  const samples = { idsByTable, valuesByField: await createFieldValues() };
  const requestFactories = await createRequestFactories(server);
  const routes = routeTable.filter(route => hasInput(route) && !isFileBody(route.body));

  for (const route of sortBy(routes, ({ method }) => method === 'DELETE')) {
    const createValidRequest =
      requestFactories.get(route) ??
      (await findRequestFactory(callers[route.access], route, samples));
    // A deletion's only input is an id, which no longer exists after the first success.
    if (route.method !== 'DELETE') {
      await expectSuccess(route, await createValidRequest());
    }

    await sendMutations(route, createValidRequest);
  }
});

it('refuses an oversized body on every route that takes one', async () => {
  const callers = await createCallers((await createTestMember(server)).memberId);

  for (const route of routeTable.filter(({ body }) => body)) {
    const limitBytes = route.bodyLimitBytes ?? server.http.initialConfig.bodyLimit;
    const contentType = isFileBody(route.body) ? 'application/octet-stream' : 'application/json';

    const { status } = await callers[route.access].call(
      { ...route, path: route.path.replace(/:\w+/g, 'any') },
      { headers: { 'content-type': contentType }, body: Buffer.alloc(limitBytes + 1) },
    );

    expect.soft(status, `${route.method} ${route.path}`).toBe(413);
  }
});

it.each([
  ['a truncated PNG', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR'],
  ['a truncated JPEG', '\xff\xd8\xff\xe0\0\x10JFIF'],
  ['a truncated ZIP', 'PK\x03\x04\x14\0\0\0'],
  ['NUL bytes', '\0\0\0\0'],
  ['an unclosed quote', 'code,"title\n1'],
  ['an empty file', ''],
])('answers %s without a server error, on every route that takes a file', async (_name, bytes) => {
  const editor = await createTestStaff(server);

  for (const route of fileRoutes) {
    for (const kind of importKindSchema.options) {
      const { status } = await editor.call(route, {
        params: { kind },
        body: Buffer.from(bytes, 'latin1'),
      });

      expect.soft(status, `${route.path} ${kind}`).toBeLessThan(500);
    }
  }
});
