import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { baseMapPlugin } from './map/baseMapPlugin.mts';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** Dependency pre-bundling skips Babel, but gesture-handler's Reanimated files hold worklets. */
const dependencyWorklets: Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: { id: /react-native-gesture-handler\/.*Reanimated.*\.js$/ },
    async handler(code, filename) {
      const options = { filename, babelrc: false, configFile: false, plugins: [WORKLETS_PLUGIN] };
      return (await transformAsync(code, { ...options, parserOpts: { plugins: ['jsx'] } }))?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [baseMapPlugin, rnw({ babel: { plugins: [WORKLETS_PLUGIN] } })],
  optimizeDeps: { rolldownOptions: { plugins: [dependencyWorklets] } },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // An edit would reload the page in the middle of a browser test.
    ...(process.env.PREVIEW_WATCH === '0' && { hmr: false, watch: null }),
    proxy: {
      '/api': {
        target: process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:5001',
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  },
});
