import { EventEmitter, once } from 'node:events';

import type { Mailer, MailMessage } from '../src/platform/mail/mailer';

const MAIL_TIMEOUT_MS = 15_000;

/** A mailer that keeps messages in memory. */
export interface Inbox extends Mailer {
  /** Oldest first. */
  listMessages: () => MailMessage[];
  /** Waits for the oldest message to `to` that no earlier call returned. */
  takeMessage: (to: string, subjectPattern?: RegExp) => Promise<MailMessage>;
  takeSignInCode: (to: string) => Promise<string>;
  clear: () => void;
}

const SIGN_IN_SUBJECT_PATTERN = /^\d{6} /;

export function createInbox(): Inbox {
  const events = new EventEmitter().setMaxListeners(0);
  const takenMessages = new WeakSet<MailMessage>();
  let messages: MailMessage[] = [];

  function send(message: MailMessage): Promise<void> {
    messages.push(message);
    events.emit('message');
    return Promise.resolve();
  }

  async function takeMessage(to: string, subjectPattern = /./): Promise<MailMessage> {
    const message = messages.find(
      candidate =>
        candidate.to === to &&
        subjectPattern.test(candidate.subject) &&
        !takenMessages.has(candidate),
    );
    if (message) {
      takenMessages.add(message);
      return message;
    }
    await once(events, 'message', { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    return takeMessage(to, subjectPattern);
  }

  async function takeSignInCode(to: string): Promise<string> {
    return (await takeMessage(to, SIGN_IN_SUBJECT_PATTERN)).subject.slice(0, 6);
  }

  function clear(): void {
    messages = [];
  }

  return { send, listMessages: () => [...messages], takeMessage, takeSignInCode, clear };
}
