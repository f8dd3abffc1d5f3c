import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export const PRESSED_STYLE: ViewStyle = { opacity: 0.88, transform: [{ scale: 0.97 }] };

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button surface that shrinks while it is pressed. */
export function FeedbackPressable({ style, ...pressableProps }: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      // NativeWind drops the function form of `style`.
      style={[style, isPressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
