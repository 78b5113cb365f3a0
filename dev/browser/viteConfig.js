import path from 'node:path';

import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');

// For the ".web" files that libraries ship. This project has none of its own.
const EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];
const RESOLVED_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.jsx?$/, exclude: /node_modules/},
      code: 'react-native-reanimated',
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      }).then(result => ({code: result.code, map: result.map})),
  },
};

/** The panel's offline switch sets this cookie. The panel itself stays online. */
function dropRequestIfOffline(request) {
  const {cookie = '', referer = ''} = request.headers;
  if (cookie.includes('offline=true') && !referer.endsWith('/panel.html')) {
    request.socket.destroy();
    return false;
  }
}

export function createViteConfig({apiUrl, port, outputDirectory}) {
  const apiProxy = {target: apiUrl, bypass: dropRequestIfOffline};
  return {
    configFile: false,
    root: import.meta.dirname,
    cacheDir: path.join(REPOSITORY_ROOT, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [react(), workletsPlugin],
    define: {global: 'globalThis', __DEV__: String(!outputDirectory)},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions: RESOLVED_EXTENSIONS}},
    },
    server: {
      host: '127.0.0.1',
      port,
      proxy: {'/v1': apiProxy, '/dev-api': apiProxy},
    },
    preview: {port},
    build: {outDir: outputDirectory, emptyOutDir: true},
  };
}
