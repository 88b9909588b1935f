import {defineConfig} from 'vite';
import {createReactNativePlugin} from './dev/vite/react_native_plugin.mjs';
import {createTcpRelayPlugin} from './dev/vite/tcp_relay_plugin.mjs';

// `.web.js` is for the libraries' own files; the app has none.
const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];

const checks = {
  moduleLevelDirective: false,
  bundlerTimings: false,
  ineffectiveDynamicImport: false,
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env': '{}',
  };
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: true,
  };
  return {
    root: 'dev',
    cacheDir: '../.cache/vite',
    define,
    server,
    preview: server,
    plugins: [createReactNativePlugin(), createTcpRelayPlugin()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      // The scan skips workers, and a dependency found later reloads the page.
      entries: ['index.html', '**/*_worker.js'],
      include: ['react/jsx-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        plugins: [createReactNativePlugin()],
        resolve: {extensions},
        transform: {define},
      },
    },
    worker: {format: 'es', rolldownOptions: {checks}},
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes: {'.js': 'jsx'},
        checks,
      },
    },
  };
});
