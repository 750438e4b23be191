import { z } from 'zod';

/** The server settings that clients need too. */
export const chainSettingsSchema = z.object({
  currency: z.string(),
  timeZone: z.string(),
  /** The legal name of the company that runs the programme and promotes its draws. */
  companyName: z.string(),
  /** The address for privacy requests. Empty if the chain has set none. */
  contactEmail: z.string(),
  centsPerPoint: z.int(),
  pointsPerVoucher: z.int(),
  voucherValueCents: z.int(),
  voucherValidityDays: z.int(),
});
export type ChainSettings = z.infer<typeof chainSettingsSchema>;

export const DEFAULT_CHAIN_SETTINGS: ChainSettings = {
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  companyName: 'Punnet',
  contactEmail: '',
  centsPerPoint: 100,
  pointsPerVoucher: 500,
  voucherValueCents: 500,
  voucherValidityDays: 90,
};
