import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  // The server may be reached under a path prefix.
  base: './',
  // The web views of the oldest phones that the app supports.
  build: { target: ['safari15', 'chrome107'] },
});
