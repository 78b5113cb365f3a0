import path from 'node:path';

import {build, preview} from 'vite';

import {createViteConfig} from '../../../dev/browser/viteConfig.js';

const outputDirectory = path.join(import.meta.dirname, '../../../build/web');

export default async function buildWebApp() {
  await build(createViteConfig({outputDirectory}));
}

/** Serves the built app, with its API requests proxied to `apiUrl`. */
export async function serveWebApp(apiUrl) {
  const previewServer = await preview(
    createViteConfig({apiUrl, port: 0, outputDirectory}),
  );
  return {
    url: new URL(previewServer.resolvedUrls.local[0]).origin,
    close: () => previewServer.close(),
  };
}
