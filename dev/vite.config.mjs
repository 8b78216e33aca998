import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';
import pdfPrinter from './pdf_printer.mjs';

// `.web.js` selects the browser files that React Native libraries ship.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJsFiles, pdfPrinter],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
}));
