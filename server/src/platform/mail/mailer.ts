export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects when the message was not accepted. Call it from a job, which is then retried. */
  send: (message: MailMessage) => Promise<void>;
}
