import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

export const ANIMATION_LIBRARY_FILES =
  /node_modules\/(react-native-(reanimated|worklets|sortables|zoom-toolkit)|@gorhom)\/.*\.js$/;
export const APP_FILES = /\/mobile\/(App|src\/.*)\.tsx?$/;

// The 'worklet' directive, and the functions whose callbacks the Babel plugin turns into worklets.
const WORKLET_SYNTAX =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|runOnUI|scheduleOnUI|Gesture\.\w+)\(/;

/** Reanimated finds the dependencies of a worklet in the closure that this transform records. */
export function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePattern, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
