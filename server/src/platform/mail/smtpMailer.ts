import nodemailer from 'nodemailer';

import { getErrorCode } from '../operatorError';
import type { Mailer, MailMessage } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpMailer extends Mailer {
  close: () => void;
}

export function createSmtpMailer(smtpUrl: string, from: string): SmtpMailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function send(message: MailMessage): Promise<void> {
    try {
      await transport.sendMail({ from, ...message });
    } catch (error) {
      // The original error quotes the recipient, who must appear in no log.
      throw new Error(`SMTP delivery failed with code ${getErrorCode(error) ?? 'unknown'}`);
    }
  }

  return { send, close: () => transport.close() };
}
