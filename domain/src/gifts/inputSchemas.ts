import { z } from 'zod';

import { createRequiredTextSchema, dateInputSchema } from '../forms';
import { imageKeySchema } from '../media';
import { rewardKindSchema } from '../rewards';
import { rewardValueInputSchema, validityDaysInputSchema } from '../rewards/inputSchemas';
import { giftTriggerSchema } from './schemas';

/** A gift campaign as an editor enters it. */
export const giftCampaignInputSchema = z
  .object({
    /** Members see it before the gift arrives, such as "Anniversary gift". */
    name: createRequiredTextSchema(60, 'Enter the campaign’s name.'),
    trigger: giftTriggerSchema,
    isActive: z.boolean(),
    /** The first day. For the trigger `date`, the only day. */
    startsOn: dateInputSchema,
    /** Null for a campaign without an end, and for the trigger `date`. */
    endsOn: dateInputSchema.nullable(),
    rewardTitle: createRequiredTextSchema(120, 'Enter what the member gets.'),
    /** The till applies a voucher or a discount automatically. A gift is asked for. */
    rewardKind: rewardKindSchema,
    valueCents: rewardValueInputSchema.nullable(),
    imageKey: imageKeySchema.nullable(),
    validityDays: validityDaysInputSchema,
  })
  .refine(({ startsOn, endsOn }) => endsOn === null || startsOn <= endsOn, {
    path: ['endsOn'],
    message: 'The last day can’t be before the first day.',
  })
  .refine(({ trigger, endsOn }) => trigger !== 'date' || endsOn === null, {
    path: ['endsOn'],
    message: 'Leave this empty for a gift on a date.',
  })
  .refine(({ rewardKind, valueCents }) => rewardKind === 'gift' || valueCents !== null, {
    path: ['valueCents'],
    message: 'Enter the amount that the till takes off.',
  });
export type GiftCampaignInput = z.infer<typeof giftCampaignInputSchema>;
