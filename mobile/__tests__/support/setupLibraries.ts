import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// These libraries ship their own replacements for their native modules.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro loads the source too. The worklets Babel plugin cannot process the CommonJS build.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

setUpTests();

// Reanimated warns unless a scroll view has a native tag, which the preset's mock lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// The test renderer has no native views, so the bottom sheet finds no handle for its scroll view.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    printWarning(message, ...details);
  }
};
