import { clsx } from 'clsx';
import { type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, useColors } from '../../theme/ColorSchemeContext';
import { MAX_FONT_SCALE, textStyles } from '../ThemedText';

/** `maxLength` is omitted because it cuts Japanese text during composition. */
export interface ThemedTextInputProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  ref?: Ref<TextInput>;
}

export function ThemedTextInput({
  label,
  className,
  ...inputProps
}: ThemedTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.primary}
      className={clsx('min-h-12 min-w-0 font-sans text-[16px] text-foreground', className)}
      style={textStyles.unpadded}
      {...inputProps}
    />
  );
}
