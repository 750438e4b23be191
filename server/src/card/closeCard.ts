import type { Database } from '../platform/database/connection';
import { revokeCardToken } from './tokens';

/** Blocks a member's card, and revokes its token and the scans that could still spend a reward. */
export async function closeCard(transaction: Database, memberId: string): Promise<void> {
  const card = await transaction
    .updateTable('card')
    .set({ status: 'blocked' })
    .where('memberId', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow();
  await revokeCardToken(transaction, card.id);
  await transaction.deleteFrom('cardScan').where('cardId', '=', card.id).execute();
}
