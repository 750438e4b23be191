import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@punnet/domain/auth';
import { PURGE_DEADLINE_DAYS } from '@punnet/domain/privacy';
import escape from 'lodash/escape.js';

import { renderPage } from './layout';

export function renderEmailForm(email = '', error = ''): string {
  return renderPage({
    title: 'Delete your account',
    drawing: 'padlock',
    bodyHtml: `
      <p>Your card, points and rewards stop working at once, and you are signed out everywhere.
        Your profile, receipts, draw entries and shopping list are erased within
        ${PURGE_DEADLINE_DAYS} days.</p>
      <p>We’ll e-mail you a code first, to check that the account is yours.</p>
      <form method="post">
        <label for="email">E-mail</label>
        <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required
          value="${escape(email)}" aria-invalid="${error !== ''}" aria-describedby="error">
        <p id="error" class="error" role="alert">${escape(error)}</p>
        <button>Send my code</button>
      </form>`,
  });
}

export function renderCodeForm(email: string, error = ''): string {
  return renderPage({
    title: 'Check your e-mail',
    drawing: 'envelope',
    bodyHtml: `
      <p>Enter the code we sent to <strong>${escape(email)}</strong>. It works for
        ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Deleting your account can’t be undone.</p>
      <form method="post">
        <input name="email" type="hidden" value="${escape(email)}">
        <label for="code">Six-digit code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20"
          required aria-invalid="${error !== ''}" aria-describedby="error">
        <p id="error" class="error" role="alert">${escape(error)}</p>
        <button class="destructive">Delete my account and data</button>
      </form>
      <a href="delete-account">Ask for a new code</a>`,
  });
}

export function renderAccountDeleted(): string {
  return renderPage({
    title: 'Your account is deleted',
    drawing: 'crate',
    bodyHtml: `<p>We’ll erase the rest of your data within ${PURGE_DEADLINE_DAYS} days.
      Thank you for shopping with us.</p>`,
  });
}

export function renderNoAccount(email: string): string {
  return renderPage({
    title: 'There’s no account to delete',
    drawing: 'magnifier',
    bodyHtml: `
      <p>No member has the address <strong>${escape(email)}</strong>.</p>
      <a href="delete-account">Try another address</a>`,
  });
}
