import { privacyRoutes } from '@punnet/domain/privacy';
import type { FastifyReply } from 'fastify';

import { updateMember } from '../../members/members';
import { verifyUnsubscribeToken } from '../../members/unsubscribeLink';
import type { ServerContext } from '../../platform/context';
import type { Router } from '../../platform/http/router';
import { renderPage } from './layout';

const CONFIRMATION_PAGE = renderPage({
  title: 'Stop news and offers?',
  drawing: 'envelope',
  bodyHtml: `
    <p>You’ll keep your card, your points and member prices, and we’ll still write to you about
      your account.</p>
    <form method="post"><button>Unsubscribe</button></form>`,
});

const UNSUBSCRIBED_PAGE = renderPage({
  title: 'You’re unsubscribed',
  drawing: 'envelope',
  bodyHtml: `<p>We won’t e-mail you news or offers any more. You can turn them back on in the app,
    under Profile.</p>`,
});

const INVALID_LINK_PAGE = renderPage({
  title: 'This link doesn’t work',
  drawing: 'warning',
  bodyHtml: `<p>Use the link in our latest e-mail, or turn off news and offers in the app, under
    Profile.</p>`,
});

function refuseInvalidLink(reply: FastifyReply): string {
  void reply.code(404);
  return INVALID_LINK_PAGE;
}

export function registerUnsubscribePage(router: Router, { db, settings }: ServerContext): void {
  // A mail client may send its one-click request as multipart. The body carries nothing we need.
  router.http.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    (_request, _body, done) => done(null),
  );

  router.handle(privacyRoutes.getUnsubscribePage, ({ query, reply }) => {
    const memberId = verifyUnsubscribeToken(settings.appSecret, query.token);
    return memberId ? CONFIRMATION_PAGE : refuseInvalidLink(reply);
  });

  router.handle(privacyRoutes.unsubscribe, async ({ query, reply }) => {
    const memberId = verifyUnsubscribeToken(settings.appSecret, query.token);
    if (!memberId) {
      return refuseInvalidLink(reply);
    }
    await updateMember(db, memberId, { marketingConsent: false });
    return UNSUBSCRIBED_PAGE;
  });
}
