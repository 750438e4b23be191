import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { renderMail } from './renderMail';
import { createSmtpMailer } from './smtpMailer';

const CONTENT = { to: 'ana@example.com', subject: 'Hello', heading: 'Welcome', paragraphs: [] };

async function connectToSmtpServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'hello@example.com',
  );
  onTestFinished(() => {
    mailer.close();
    smtpServer.close();
  });
  return mailer;
}

it('delivers a message over SMTP', async () => {
  let received;
  const mailer = await connectToSmtpServer({
    async onData(stream, _session, done) {
      received = await text(stream);
      done();
    },
  });

  await mailer.send(renderMail(CONTENT));

  expect(received).toContain('To: ana@example.com');
  expect(received).toContain('Welcome');
});

it('keeps the recipient out of a delivery error', async () => {
  const mailer = await connectToSmtpServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`Unknown user ${address}`)),
  });

  await expect(mailer.send(renderMail(CONTENT))).rejects.toThrow(
    /^SMTP delivery failed with code EENVELOPE$/,
  );
});

it('escapes markup in the HTML part', () => {
  const { html } = renderMail({ ...CONTENT, heading: 'Hello <b>Ana</b>' });

  expect(html).toContain('Hello &lt;b&gt;Ana&lt;/b&gt;');
});

it('escapes markup in highlights, paragraphs, rows and links', () => {
  const markup = '"><script>';

  const { html } = renderMail({
    ...CONTENT,
    highlight: markup,
    paragraphs: [markup],
    rows: [{ title: markup, detail: markup, value: markup }],
    unsubscribeUrl: markup,
  });

  expect(html.match(/&quot;&gt;&lt;script&gt;/g)).toHaveLength(6);
});

it('does not turn a line break in the subject into a header', async () => {
  let received;
  const mailer = await connectToSmtpServer({
    async onData(stream, _session, done) {
      received = await text(stream);
      done();
    },
  });

  await mailer.send(renderMail({ ...CONTENT, subject: 'Ana\r\nCc: ben@example.com' }));

  expect(received).toMatch(/^Subject: Ana Cc: ben@example.com/m);
});
