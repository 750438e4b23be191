import { receiptRoutes } from '@punnet/domain/receipts';
import { expect, it } from 'vitest';

import { createTestMember, createTestTill } from '../../test/factories';
import { postTestReceipt } from '../../test/saleFactories';
import { setUpTestServer } from '../../test/testServer';

const server = await setUpTestServer();

it('keeps PDF syntax in a reference inside the title string', async () => {
  const member = await createTestMember(server);
  const { body: receipt } = await postTestReceipt(await createTestTill(server), member, {
    reference: ') /OpenAction (',
  });

  const { body: pdf } = await member.call(receiptRoutes.getReceiptPdf, {
    params: { id: receipt.id },
  });

  expect(pdf.toString('latin1')).toContain(String.raw`(Receipt \) /OpenAction \()`);
});
