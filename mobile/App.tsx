import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './src/adapters';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ColorSchemeProvider } from './src/context/ColorSchemeContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';

interface AppProps {
  adapters: Adapters;
  /** The screens to open first. Defaults to Explore. */
  initialState?: InitialState;
}

export function App({ adapters, initialState }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider adapters={adapters}>
          <ColorSchemeProvider>
            <ErrorBoundary>
              <RootNavigator initialState={initialState} />
            </ErrorBoundary>
          </ColorSchemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
