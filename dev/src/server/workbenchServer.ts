import { OperatorError } from '@punnet/server/platform/operatorError';
import {
  type Connect,
  createServer,
  type InlineConfig,
  mergeConfig,
  preview,
  type PreviewServer,
} from 'vite';

import { createControlServer } from './controlServer';
import type { DevServer } from './devServer';
import { createViteConfig } from './viteConfig';

export interface WorkbenchServer {
  /** Without a trailing slash. */
  url: string;
  close: () => Promise<void>;
}

async function createServingConfig(devServer: DevServer, port: number): Promise<InlineConfig> {
  const controlServer = await createControlServer(devServer);

  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use((request, response, next) => {
      if (request.url?.startsWith('/control/')) {
        controlServer.routing(request, response);
        return;
      }
      if (request.url?.startsWith('/app/')) {
        request.url = '/app/index.html';
      }
      next();
    });
  }

  // Always on loopback: the inbox shows everyone's sign-in codes.
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': { target: devServer.apiUrl, rewrite: (path: string) => path.slice('/api'.length) },
      '/office': devServer.apiUrl,
      '/media/': devServer.apiUrl,
    },
  };

  return mergeConfig(createViteConfig(), {
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      { name: 'workbench', configureServer: addMiddleware, configurePreviewServer: addMiddleware },
    ],
  });
}

function describeServer(vite: Pick<PreviewServer, 'resolvedUrls' | 'close'>): WorkbenchServer {
  return { url: new URL(vite.resolvedUrls?.local[0] ?? '').origin, close: () => vite.close() };
}

/** Serves the sources, with hot reloading. */
export async function serveWorkbench(devServer: DevServer, port: number): Promise<WorkbenchServer> {
  const vite = await createServer(await createServingConfig(devServer, port));
  try {
    return describeServer(await vite.listen());
  } catch (error) {
    throw new OperatorError(
      `The workbench cannot listen on port ${port}. Stop the program that uses it, or set WORKBENCH_PORT.`,
      { cause: error },
    );
  }
}

/** Serves the last release build on a free port. */
export async function serveBuiltWorkbench(devServer: DevServer): Promise<WorkbenchServer> {
  return describeServer(await preview(await createServingConfig(devServer, 0)));
}
