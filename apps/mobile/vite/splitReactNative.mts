import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Imports each part of react-native-web by its own path. Its index would put them all in the first script. */
export const splitReactNative: Plugin = {
  name: 'split-react-native',
  transform: {
    filter: { code: /from ['"]react-native(-web)?['"]/ },
    async handler(source, filename) {
      const { code, map } =
        (await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-web'],
          sourceMaps: Boolean(this.environment.config.build.sourcemap),
        })) ?? {};
      return { code: code ?? source, map };
    },
  },
};
