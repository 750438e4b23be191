import { authRoutes, SIGN_IN_CODE_LENGTH } from '@punnet/domain/auth';
import { officeSessionRoutes } from '@punnet/domain/office';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { controlRoutes } from '../controlRoutes';
import { DEMO_ADMIN_EMAIL, DEMO_MEMBER_EMAIL } from '../demo/demoIds';
import { createSessionEntry } from '../phone/browserStorage';
import { controlClient, guestClient } from './clients';
import { Panel } from './Panel';
import type { Phone } from './PhoneFrame';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 50;

/** Runs `requestCode`, and reads the code from the mail that it causes. */
async function receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
  const lastIndex = (await controlClient.call(controlRoutes.listMessages)).items[0]?.index ?? -1;
  await requestCode();

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    const { items } = await controlClient.call(controlRoutes.listMessages);
    const message = items.find(
      ({ index, to, subject }) => index > lastIndex && to === email && /^\d{6} /.test(subject),
    );
    if (message) {
      return message.subject.slice(0, SIGN_IN_CODE_LENGTH);
    }
  }
  throw new Error(`No sign-in code for ${email} reached the inbox`);
}

export function AccountPanel({ phone }: { phone: Phone }): ReactNode {
  function restartApp(): void {
    phone.window.location.replace('/app/');
  }

  function reinstallApp(): void {
    localStorage.clear();
    restartApp();
  }

  const signIn = useMutation({
    async mutationFn() {
      const email = DEMO_MEMBER_EMAIL;
      const code = await receiveCode(email, () =>
        guestClient.call(authRoutes.requestCode, { body: { email } }),
      );
      const session = await guestClient.call(authRoutes.verifyCode, { body: { email, code } });
      localStorage.setItem(...createSessionEntry(session));
      restartApp();
    },
  });

  const signInAdmin = useMutation({
    async mutationFn() {
      const email = DEMO_ADMIN_EMAIL;
      const code = await receiveCode(email, () =>
        guestClient.call(officeSessionRoutes.requestCode, { body: { email } }),
      );
      await guestClient.call(officeSessionRoutes.signIn, { body: { email, code } });
      window.open('/office/');
    },
  });

  return (
    <Panel title="Account" error={signIn.error ?? signInAdmin.error}>
      <button className="primary" disabled={signIn.isPending} onClick={() => signIn.mutate()}>
        Sign in the demo member
      </button>
      <div className="row">
        <button onClick={restartApp}>Restart app</button>
        <button onClick={reinstallApp}>Fresh install</button>
      </div>
      <p className="muted">
        Or sign up in the app with any address. Its code arrives in the inbox.
      </p>
      <button disabled={signInAdmin.isPending} onClick={() => signInAdmin.mutate()}>
        Open the back office as the demo admin
      </button>
    </Panel>
  );
}
