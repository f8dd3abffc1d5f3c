import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a screen's content inside the safe area, above the keyboard and at a readable width. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset removes it from the keyboard padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      className="flex-1 bg-background"
    >
      <View
        className="flex-1 items-center"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="w-full max-w-content flex-1">{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}
