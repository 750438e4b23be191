import staticFiles from '@fastify/static';
import escape from 'lodash/escape.js';

import type { Router } from '../../platform/http/router';
import { resolveProjectPath } from '../../platform/paths';
import { STYLESHEET } from './stylesheet';

interface Page {
  title: string;
  /** The name of a file in `brand/drawings`, without its extension. */
  drawing: string;
  /** The caller escapes every value in it. */
  bodyHtml: string;
}

export function registerPageAssets(router: Router): void {
  void router.http.register(staticFiles, {
    root: [resolveProjectPath('brand/fonts'), resolveProjectPath('brand/drawings')],
    prefix: '/brand/',
    decorateReply: false,
    maxAge: '1d',
  });
}

/** Asset URLs are relative, so that the page also works under a path prefix. */
export function renderPage({ title, drawing, bodyHtml }: Page): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)} · Punnet</title>
    <link rel="icon" href="brand/mark.svg">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><img src="brand/mark.svg" alt="" width="30" height="30">Punnet</header>
    <main>
      <div class="disc"><img src="brand/${drawing}.svg" alt="" width="80" height="80"></div>
      <h1>${escape(title)}</h1>
      ${bodyHtml}
    </main>
  </body>
</html>`;
}
