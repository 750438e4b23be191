import { palettes } from '@punnet/brand/tokens';
import escape from 'lodash/escape.js';

import type { MailMessage } from './mailer';

/** Every field is plain text. */
export interface MailContent {
  to: string;
  subject: string;
  heading: string;
  /** A code or a prize, shown large under the heading. */
  highlight?: string;
  paragraphs: string[];
}

const colors = palettes.light;

function renderHighlight(text: string): string {
  return `<p style="padding:20px;border-radius:16px;background:${colors.peach};font-size:28px;font-weight:bold;text-align:center">${escape(text)}</p>`;
}

function renderHtml({ heading, highlight, paragraphs }: MailContent): string {
  return `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px;background:${colors.page};color:${colors.ink};font:16px/1.45 Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto">
      <p style="color:${colors.brandText};font-size:19px;font-weight:bold">Punnet</p>
      <h1 style="font-size:24px">${escape(heading)}</h1>
      ${highlight ? renderHighlight(highlight) : ''}
      ${paragraphs.map(paragraph => `<p>${escape(paragraph)}</p>`).join('\n')}
    </div>
  </body>
</html>`;
}

export function renderMail(content: MailContent): MailMessage {
  const { to, subject, heading, highlight, paragraphs } = content;
  const text = [heading, highlight, ...paragraphs].filter(Boolean).join('\n\n');
  return { to, subject, text, html: renderHtml(content) };
}
