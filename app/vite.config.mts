import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain, '.json'];
// react-native-calendars ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
// Nor does it declare itself free of side effects, which would keep all its unused views.
const treeshake = {
  moduleSideEffects: [{test: /react-native-calendars/, sideEffects: false}],
};

export default defineConfig(({mode}) => ({
  base: '/app/',
  plugins: [react()],
  // React Native libraries read both globals.
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    rolldownOptions: {moduleTypes, treeshake},
    chunkSizeWarningLimit: 2000,
  },
}));
