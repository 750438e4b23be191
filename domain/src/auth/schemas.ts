import { z } from 'zod';

import { emailSchema, firstNameSchema, memberSchema, optionalPostcodeSchema } from '../members';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The error code for a correct sign-in code whose address has no member. The code stays valid. */
export const SIGN_UP_REQUIRED = 'sign_up_required';
export const TOO_MANY_CODES = 'too_many_codes';

export const codeRequestSchema = z.object({ email: emailSchema });

export const credentialsSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signUpDetailsSchema = z.object({
  firstName: firstNameSchema,
  postcode: optionalPostcodeSchema.nullish(),
  marketingConsent: z.boolean().optional(),
  acceptRules: z.literal(true, 'Accept the rules to join.'),
});
export type SignUpDetails = z.infer<typeof signUpDetailsSchema>;

export const verificationSchema = credentialsSchema.extend(signUpDetailsSchema.partial().shape);
export type Verification = z.infer<typeof verificationSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;
