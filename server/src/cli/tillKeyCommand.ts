import { systemClock } from '../platform/clock';
import { OperatorError } from '../platform/operatorError';
import { selectStores } from '../stores/stores';
import { createTillKey } from '../till/tillKeys';
import { type AdminCommand, createUsageError } from './command';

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
      const key = await createTillKey(db, store.id, systemClock.now());
      console.error(`New till key for ${store.name}. It cannot be shown again.`);
      console.log(key);
    });
  },
};
