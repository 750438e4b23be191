import { palettes } from '@punnet/brand/tokens';
import escape from 'lodash/escape.js';

import type { MailMessage } from './mailer';

export interface MailRow {
  title: string;
  detail: string;
  value: string;
}

/** Every field is plain text. */
export interface MailContent {
  to: string;
  subject: string;
  heading: string;
  /** A code or a prize, shown large under the heading. */
  highlight?: string;
  paragraphs: string[];
  /** A price list, shown under the paragraphs. */
  rows?: MailRow[];
  /** Required for marketing mail. It must accept a one-click POST. */
  unsubscribeUrl?: string;
}

const colors = palettes.light;

function renderHighlight(text: string): string {
  return `<p style="padding:20px;border-radius:16px;background:${colors.peach};font-size:28px;font-weight:bold;text-align:center">${escape(text)}</p>`;
}

function renderRow({ title, detail, value }: MailRow): string {
  const cellStyle = `padding:12px 0;border-top:1px solid ${colors.hairline}`;
  return `<tr>
    <td style="${cellStyle}"><b>${escape(title)}</b><br><span style="color:${colors.muted};font-size:13px">${escape(detail)}</span></td>
    <td style="${cellStyle};color:${colors.brandText};font-size:19px;font-weight:bold;text-align:right">${escape(value)}</td>
  </tr>`;
}

function renderUnsubscribeLink(url: string): string {
  return `<p style="color:${colors.muted};font-size:13px">You asked for our news and offers. <a href="${escape(url)}" style="color:${colors.brandText}">Unsubscribe</a></p>`;
}

function renderHtml({ heading, highlight, paragraphs, rows, unsubscribeUrl }: MailContent): string {
  return `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px;background:${colors.page};color:${colors.ink};font:16px/1.45 Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto">
      <p style="color:${colors.brandText};font-size:19px;font-weight:bold">Punnet</p>
      <h1 style="font-size:24px">${escape(heading)}</h1>
      ${highlight ? renderHighlight(highlight) : ''}
      ${paragraphs.map(paragraph => `<p>${escape(paragraph)}</p>`).join('\n')}
      ${rows ? `<table width="100%" cellspacing="0">${rows.map(renderRow).join('')}</table>` : ''}
      ${unsubscribeUrl ? renderUnsubscribeLink(unsubscribeUrl) : ''}
    </div>
  </body>
</html>`;
}

function renderText({ heading, highlight, paragraphs, rows, unsubscribeUrl }: MailContent): string {
  const blocks = [
    heading,
    highlight,
    ...paragraphs,
    rows?.map(({ title, detail, value }) => `${title}: ${value} (${detail})`).join('\n'),
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): MailMessage {
  const { to, subject, unsubscribeUrl } = content;
  const message: MailMessage = {
    to,
    subject,
    text: renderText(content),
    html: renderHtml(content),
  };
  if (unsubscribeUrl) {
    message.headers = {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
  }
  return message;
}
