import { authRoutes } from '@punnet/domain/auth';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer({ SIGN_IN_REQUESTS_PER_IP_PER_MINUTE: '2' });

it('limits code requests per IP address, ignoring X-Forwarded-For from an untrusted peer', async () => {
  const statuses = [];
  for (const index of [1, 2, 3]) {
    const response = await server.guest.call(authRoutes.requestCode, {
      body: { email: `shopper${index}@example.com` },
      headers: { 'x-forwarded-for': `127.0.1.${index}` },
    });
    statuses.push(response.status);
  }

  expect(statuses).toEqual([202, 202, 429]);
});
