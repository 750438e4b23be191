import { type OfficeGiftCampaign, officeGiftRoutes } from '@punnet/domain/office';

import { createListPage } from '../office/listPages';
import type { OfficeRouter } from '../office/officeRouter';
import { serveResource } from '../office/serveResource';
import { type Database, isConstraintViolation } from '../platform/database/connection';
import { HttpError } from '../platform/http/httpError';
import { createGiftCampaign, updateGiftCampaign } from './campaignWrites';

async function deleteGiftCampaign(
  transaction: Database,
  { id }: OfficeGiftCampaign,
): Promise<void> {
  try {
    await transaction.deleteFrom('giftCampaign').where('id', '=', id).execute();
  } catch (error) {
    if (isConstraintViolation(error, 'gift_delivery_campaign_id_fkey')) {
      const message = 'Members already have this gift. Switch the campaign off instead.';
      throw new HttpError(409, 'campaign_started', message);
    }
    throw error;
  }
}

export function registerGiftStaffRoutes(office: OfficeRouter): void {
  serveResource(office, officeGiftRoutes, {
    noun: 'gift campaign',
    getLabel: campaign => campaign.name,
    async list(db, query) {
      const campaigns = await db.selectFrom('giftCampaign').selectAll().execute();
      return createListPage(campaigns, query, ({ name, rewardTitle }) => `${name} ${rewardTitle}`);
    },
    async find(db, id) {
      const row = await db
        .selectFrom('giftCampaign')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      // Without the delivery's progress, which would change the record's version each minute.
      return row && officeGiftRoutes.update.response.parse(row);
    },
    save: (transaction, campaign, previous) =>
      previous
        ? updateGiftCampaign(office.context, transaction, campaign)
        : createGiftCampaign(office.context, transaction, campaign),
    delete: deleteGiftCampaign,
  });
}
