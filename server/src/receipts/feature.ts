import { receiptRoutes } from '@punnet/domain/receipts';

import { getChainDate } from '../chain/chainDate';
import type { Feature } from '../platform/feature';
import { createNotFoundError } from '../platform/http/httpError';
import { createWorkerPool } from '../platform/workerPool';
import { listRecentPerishables, saveUsageState } from './boughtProducts';
import { exportReceipts } from './exportReceipts';
import type * as pdfWorker from './pdfWorker';
import { listProductPurchases } from './purchases';
import { getReceipt } from './receiptDetail';
import { findLatestReceipt, getReceiptPage } from './receiptSummaries';
import { listMonthlySpending } from './spending';

const PDF_WORKER_URL = new URL('pdfWorker', import.meta.url);

export const receiptsFeature: Feature = {
  registerRoutes(router, context) {
    const { db, settings, logger } = context;
    const pdfPool = createWorkerPool<typeof pdfWorker>(PDF_WORKER_URL, logger);
    router.http.addHook('onClose', pdfPool.close);

    router.handle(receiptRoutes.listReceipts, ({ caller, query }) =>
      getReceiptPage(context, caller.memberId, query),
    );

    router.handle(receiptRoutes.getLatestReceipt, async ({ caller }) => ({
      receipt: await findLatestReceipt(db, caller.memberId),
    }));

    router.handle(receiptRoutes.getReceipt, ({ caller, params }) =>
      getReceipt(db, caller.memberId, params.id),
    );

    router.handle(receiptRoutes.getReceiptPdf, async ({ caller, params }) => {
      const receipt = await getReceipt(db, caller.memberId, params.id);
      return pdfPool.runTask('renderReceiptPdf', { receipt, chain: settings.chain });
    });

    router.handle(receiptRoutes.setUsageState, async ({ caller, params, body }) => {
      const { id: receiptId, productId } = params;
      const { products } = await getReceipt(db, caller.memberId, receiptId);
      if (!products.some(({ product }) => product.id === productId)) {
        throw createNotFoundError('product');
      }
      await saveUsageState(db, { receiptId, productId, state: body.state });
      return {};
    });

    router.handle(receiptRoutes.listPerishables, async ({ caller }) => ({
      items: await listRecentPerishables(db, caller.memberId, getChainDate(context)),
    }));

    router.handle(receiptRoutes.listPurchases, async ({ caller }) => ({
      items: await listProductPurchases(db, caller.memberId),
    }));

    router.handle(receiptRoutes.listSpending, async ({ caller }) => ({
      items: await listMonthlySpending(db, caller.memberId, getChainDate(context)),
    }));
  },
  exportMemberData: exportReceipts,
};
