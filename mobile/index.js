// This import is first because it installs the AbortSignal.timeout and URL polyfills.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { nativeAdapters } from './src/adapters/native';

function Root() {
  return createElement(App, { adapters: nativeAdapters });
}

AppRegistry.registerComponent('main', () => Root);
