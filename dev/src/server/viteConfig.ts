import { transformAsync } from '@babel/core';
import { resolveProjectPath } from '@punnet/server/platform/paths';
import type { InlineConfig, Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** Vite pre-bundles dependencies without Babel, and these three ship uncompiled worklets. */
const dependencyWorkletsPlugin: Rolldown.Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: {
      id: /react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
      code: /worklet|useAnimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return result?.code;
    },
  },
};

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: resolveProjectPath('dev'),
    appType: 'mpa',
    logLevel: 'error',
    plugins: [svgr({ include: '**/*.svg' }), rnw({ babel: { plugins: [WORKLETS_PLUGIN] } })],
    optimizeDeps: { rolldownOptions: { plugins: [dependencyWorkletsPlugin] } },
    build: {
      outDir: resolveProjectPath('.cache/workbench'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [resolveProjectPath('dev/index.html'), resolveProjectPath('dev/app/index.html')],
      },
    },
  };
}
