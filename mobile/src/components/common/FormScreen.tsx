import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  scrollViewRef?: Ref<ScrollView>;
}

/** A modal form whose fields scroll. The navigator keeps its `footer` above the keyboard. */
export function FormScreen({
  scrollViewRef,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  return (
    <Screen exit="close" {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={layout.screenContent}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
