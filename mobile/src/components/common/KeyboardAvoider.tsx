import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';

/** Shrinks a whole screen to the space above the keyboard. It must mount before the keyboard opens. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding. The
    // keyboard covers the bottom inset, which the screen already leaves free.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layout.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
