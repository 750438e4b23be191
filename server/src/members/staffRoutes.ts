import { officeMemberRoutes as routes } from '@punnet/domain/office';

import { getChainDate } from '../chain/chainDate';
import type { OfficeRouter } from '../office/officeRouter';
import { createPage, PAGE_QUERY_LIMIT } from '../platform/http/paging';
import { listPointsEntries } from '../points/history';
import { getReceipt } from '../receipts/receiptDetail';
import { getReceiptPage } from '../receipts/receiptSummaries';
import { getRewardPage } from '../rewards/rewards';
import { getMemberChangePage, getMemberDetail, searchMembers } from './staffQueries';

export function registerMemberStaffRoutes({ context, handleRead }: OfficeRouter): void {
  const { db } = context;

  handleRead(routes.list, ({ query }) => searchMembers(db, query));

  handleRead(routes.get, ({ params }) => getMemberDetail(db, params.id));

  handleRead(routes.listReceipts, ({ params, query }) => getReceiptPage(context, params.id, query));

  handleRead(routes.getReceipt, ({ params }) => getReceipt(db, params.id, params.receiptId));

  handleRead(routes.listPointsEntries, async ({ params, query }) =>
    createPage(await listPointsEntries(db, params.id, { ...query, limit: PAGE_QUERY_LIMIT })),
  );

  handleRead(routes.listRewards, ({ params, query }) =>
    getRewardPage(db, { ...query, memberId: params.id }, getChainDate(context)),
  );

  handleRead(routes.listChanges, ({ params, query }) =>
    getMemberChangePage(db, params.id, query.cursor),
  );
}
