import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const FIELD_MARGIN = 12;

/** A field calls this with its view when it gains focus, and with `null` when it loses it. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

/** Keeps the focused field in view when the keyboard shrinks the screen. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (viewportRef.current.offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} className="px-gutter pb-6">
        <FieldFocusContext value={revealField}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}
