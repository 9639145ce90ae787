import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  scrollViewRef?: Ref<ScrollView>;
}

/** A modal form: its fields scroll, and `footer` (the submit button) stays above the keyboard. */
export function FormScreen({
  scrollViewRef,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding. The
    // keyboard covers the bottom inset, which the screen already leaves free.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layout.fill}
    >
      <Screen exit="close" {...screenProps}>
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={layout.screenContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
