import {
  authRoutes,
  codeRequestSchema,
  SIGN_UP_REQUIRED,
  signUpDetailsSchema,
  TOO_MANY_CODES,
  type Verification,
} from '@punnet/domain/auth';
import { useState } from 'react';

import { isRefusal } from '../../libs/apiError';
import { type Form, useForm } from '../../libs/useForm';
import { useRuntime } from '../../services/runtime';

const INITIAL_VALUES = {
  email: '',
  firstName: '',
  postcode: '',
  marketingConsent: false,
  acceptRules: false,
};

export type AuthenticationForm = Form<typeof INITIAL_VALUES>;

type Details = Omit<Verification, 'code'>;

export type AuthenticationStep =
  | { name: 'details' }
  | { name: 'code'; details: Details; isNewCode: boolean }
  /** Sign-in found no member. The verified code is used again with the sign-up details. */
  | { name: 'newMember'; email: string; code: string };

interface AuthenticationFlow {
  step: AuthenticationStep;
  /** Outlives the steps, so that going back loses nothing that was typed. */
  form: AuthenticationForm;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (verification: Verification) => Promise<void>;
  restart: () => void;
}

const signUpFormSchema = signUpDetailsSchema.extend(codeRequestSchema.shape);

export function useAuthenticationFlow(intent: 'signIn' | 'signUp'): AuthenticationFlow {
  const { api, session } = useRuntime();
  const [step, setStep] = useState<AuthenticationStep>({ name: 'details' });
  const needsSignUpDetails = intent === 'signUp' || step.name === 'newMember';

  const form = useForm<typeof INITIAL_VALUES, Details>({
    schema: needsSignUpDetails ? signUpFormSchema : codeRequestSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: details =>
      step.name === 'newMember' ? finishSignUp(details, step.code) : askForCode(details),
  });

  async function requestCode(email: string): Promise<void> {
    await api.call(authRoutes.requestCode, { body: { email } });
  }

  async function askForCode(details: Details): Promise<void> {
    try {
      await requestCode(details.email);
      setStep({ name: 'code', details, isNewCode: true });
    } catch (error) {
      // The latest of the codes already sent may still work.
      if (!isRefusal(error, TOO_MANY_CODES)) {
        throw error;
      }
      setStep({ name: 'code', details, isNewCode: false });
    }
  }

  async function verifyCode(verification: Verification): Promise<void> {
    try {
      await session.start(await api.call(authRoutes.verifyCode, { body: verification }));
    } catch (error) {
      if (!isRefusal(error, SIGN_UP_REQUIRED)) {
        throw error;
      }
      form.hideErrors();
      setStep({ name: 'newMember', email: verification.email, code: verification.code });
    }
  }

  async function finishSignUp(details: Details, code: string): Promise<void> {
    try {
      await verifyCode({ ...details, code });
    } catch (error) {
      // The code can expire while the form is being filled in.
      if (!isRefusal(error, 'code_expired')) {
        throw error;
      }
      await askForCode(details);
    }
  }

  return { step, form, requestCode, verifyCode, restart: () => setStep({ name: 'details' }) };
}
