import { build } from 'esbuild';

import manifest from './package.json';

// Workspace packages are TypeScript sources, so they are bundled. The rest load from node_modules.
const externalPackages = Object.keys(manifest.dependencies).filter(
  name => !name.startsWith('@punnet/'),
);

await build({
  entryPoints: {
    main: 'src/main.ts',
    importWorker: 'src/imports/importWorker.ts',
    pdfWorker: 'src/receipts/pdfWorker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: externalPackages,
  logLevel: 'info',
});
