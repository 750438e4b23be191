import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createInbox, type Inbox } from './inbox';

export interface SmtpInbox extends Inbox {
  url: string;
  close: () => void;
}

/** An inbox behind a real SMTP server on loopback. A message's `text` is its undecoded source. */
export async function startSmtpInbox(requestedPort = 0): Promise<SmtpInbox> {
  const inbox = createInbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]?.address ?? '';
      readText(stream)
        .then(text =>
          inbox.send({ to, subject: /^Subject: (.*)/m.exec(text)?.[1] ?? '', text, html: '' }),
        )
        .then(() => done(), done);
    },
  });
  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { ...inbox, url: `smtp://127.0.0.1:${port}`, close: () => smtpServer.close() };
}
