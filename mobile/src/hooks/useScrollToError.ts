import { type RefObject, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { SPACING } from '../styles/theme';

interface ErrorScrolling<FieldName extends string> {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Returns the `onLayout` of a field's container, which must be a child of the scroll view. */
  trackField: (name: FieldName) => (event: LayoutChangeEvent) => void;
  scrollToFirstError: (errors: Partial<Record<FieldName, unknown>>) => void;
}

/** For a long form with controls that cannot take focus, such as chips. */
export function useScrollToError<FieldName extends string>(): ErrorScrolling<FieldName> {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByNameRef = useRef(new Map<FieldName, number>());
  return {
    scrollViewRef,
    trackField: (name) => (event) => {
      offsetsByNameRef.current.set(name, event.nativeEvent.layout.y);
    },
    scrollToFirstError(errors) {
      const offsets = [...offsetsByNameRef.current].flatMap(([name, offset]) =>
        errors[name] ? [offset] : [],
      );
      if (offsets.length > 0) {
        Keyboard.dismiss();
        scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - SPACING.md });
      }
    },
  };
}
