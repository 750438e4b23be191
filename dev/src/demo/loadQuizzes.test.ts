import { SHARED_MEDIA_ENVIRONMENT } from '@punnet/server/test/sharedMedia';
import { setUpTestServer } from '@punnet/server/test/testServer';
import { expect, it } from 'vitest';

import { loadDemoProducts } from './loadCatalogue';
import { loadDemoDraws } from './loadDraws';
import { loadDemoQuizzes } from './loadQuizzes';

const server = await setUpTestServer(SHARED_MEDIA_ENVIRONMENT);

it('rotates the four quizzes through the weekly draws', async () => {
  await loadDemoProducts(server.context);
  await loadDemoDraws(server.context);

  await loadDemoQuizzes(server.context);

  const weeks = await server.db
    .selectFrom('draw')
    .leftJoin('quiz', 'quiz.drawId', 'draw.id')
    .select('quiz.title')
    .where('kind', '=', 'weekly')
    .orderBy('closesAt')
    .execute();
  expect(weeks.map(week => week.title)).toEqual([
    'Meat & fish quiz',
    'Pantry quiz',
    'Cheese quiz',
    'Fruit & veg quiz',
    'Meat & fish quiz',
  ]);
});
