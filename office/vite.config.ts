import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/office/',
  plugins: [react()],
  // Staff load the one bundle once, on a desktop.
  build: { chunkSizeWarningLimit: 2000 },
});
