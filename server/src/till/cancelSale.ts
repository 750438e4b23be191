import type { ServerContext } from '../platform/context';
import { coverDebt } from '../points/ledger';
import { cancelRedemptions } from '../rewards/redemptions';

/** Gives back a sale's rewards. A points voucher is withdrawn if its card has gone into debt. */
export async function cancelSale(
  context: ServerContext,
  storeId: string,
  reference: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const cardIds = await cancelRedemptions(transaction, storeId, reference);
    for (const cardId of cardIds) {
      await coverDebt(context, transaction, cardId);
    }
  });
}
