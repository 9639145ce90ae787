import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../styles/themedStyles';
import { Placeholder } from './Placeholder';

interface RestartPromptProps {
  isRepeatedCrash: boolean;
  onRestart: () => void;
}

function RestartPrompt({ isRepeatedCrash, onRestart }: RestartPromptProps): ReactNode {
  const styles = useStyles();
  const { queryClient } = useServices();

  function handleRestart(): void {
    // Cached data can be the cause. It survives the first restart, because the user may be offline.
    if (isRepeatedCrash) {
      queryClient.clear();
    }
    onRestart();
  }

  return (
    <View style={styles.screen}>
      <Placeholder
        icon="alert-circle-outline"
        heading="Something went wrong"
        message="Your saved stands and unsent changes are safe."
        action={{ label: 'Restart Wayside', icon: 'restart', onPress: handleRestart }}
      />
    </View>
  );
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
  hasRestarted: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasCrashed: false, hasRestarted: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <RestartPrompt
        isRepeatedCrash={this.state.hasRestarted}
        onRestart={() => this.setState({ hasCrashed: false, hasRestarted: true })}
      />
    );
  }
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
