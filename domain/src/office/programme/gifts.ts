import { z } from 'zod';

import { idSchema } from '../../api';
import { giftCampaignInputSchema, type GiftSchedule, isCampaignDay } from '../../gifts';
import { defineResourceRoutes } from '../resource';

const officeGiftCampaignSchema = z.object({ ...giftCampaignInputSchema.shape, id: idSchema });
export type OfficeGiftCampaign = z.infer<typeof officeGiftCampaignSchema>;

export type CampaignStatus = 'scheduled' | 'running' | 'paused' | 'ended';

export function getCampaignStatus(
  campaign: GiftSchedule & { isActive: boolean },
  today: string,
): CampaignStatus {
  const hasStarted = campaign.startsOn <= today;
  if (hasStarted && !isCampaignDay(campaign, today)) {
    return 'ended';
  }
  if (!campaign.isActive) {
    return 'paused';
  }
  return hasStarted ? 'running' : 'scheduled';
}

export const officeGiftRoutes = defineResourceRoutes({
  name: 'gift-campaigns',
  access: 'editor',
  record: officeGiftCampaignSchema,
  input: giftCampaignInputSchema,
  sortFields: ['startsOn', 'name'],
});
