import { systemClock } from '../platform/clock';
import { OperatorError } from '../platform/operatorError';
import { selectStores } from '../stores/stores';
import { createTillKey, describeNewTillKey } from '../till/tillKeys';
import { type AdminCommand, createUsageError } from './command';
import { recordCommandChange } from './commandChange';

export const tillKeyCommand: AdminCommand = {
  name: 'till-key',
  usage: '<store code>',
  async run([storeCode, ...extraArgs], withDatabase) {
    if (!storeCode || extraArgs.length > 0) {
      throw createUsageError(tillKeyCommand);
    }
    await withDatabase(async ({ db }) => {
      const stores = await selectStores(db);
      const store = stores.find(candidate => candidate.code === storeCode.toUpperCase());
      if (!store) {
        const knownCodes = stores.map(candidate => candidate.code).join(', ') || 'none';
        throw new OperatorError(
          `No store has the code "${storeCode}". Known codes: ${knownCodes}.`,
        );
      }
      const key = await db.transaction().execute(async transaction => {
        const newKey = await createTillKey(transaction, store.id, systemClock.now());
        const summary = describeNewTillKey(newKey, store.name);
        await recordCommandChange(transaction, 'till-keys', { summary });
        return newKey;
      });
      console.error(`New till key for ${store.name}. It cannot be shown again.`);
      console.log(key);
    });
  },
};
