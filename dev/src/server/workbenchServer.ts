import { OperatorError } from '@punnet/server/platform/operatorError';
import type { FastifyInstance } from 'fastify';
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

function createServingConfig(
  apiUrl: string,
  port: number,
  controlServer?: FastifyInstance,
): InlineConfig {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use((request, response, next) => {
      if (controlServer && request.url?.startsWith('/control/')) {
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
      '/api/': { target: apiUrl, rewrite: (path: string) => path.slice('/api'.length) },
      '/office': apiUrl,
      '/media/': apiUrl,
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
  const controlServer = await createControlServer(devServer);
  const vite = await createServer(createServingConfig(devServer.apiUrl, port, controlServer));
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
  const controlServer = await createControlServer(devServer);
  return describeServer(await preview(createServingConfig(devServer.apiUrl, 0, controlServer)));
}

/** Serves that build's app in front of a production server, which has no clock or inbox to control. */
export async function serveBuiltApp(apiUrl: string): Promise<WorkbenchServer> {
  return describeServer(await preview(createServingConfig(apiUrl, 0)));
}
