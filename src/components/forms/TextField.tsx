import { clsx } from 'clsx';
import { type ReactNode, use, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ThemedTextInput, type ThemedTextInputProps } from '../controls/ThemedTextInput';
import { Section } from '../layout/Section';
import { FieldError } from './FieldError';
import { FieldFocusContext } from './FormScrollView';

interface Props<Values extends FieldValues, Output> extends ThemedTextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** States the field's limit. Shown while the value is invalid. */
  errorMessage: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  className,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const setFocusedField = use(FieldFocusContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} collapsable={false}>
      <Section title={inputProps.label}>
        <ThemedTextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocusedField?.(viewRef.current)}
          onBlur={() => setFocusedField?.(null)}
          className={clsx(
            'rounded-input border-[1.5px] bg-muted px-3',
            fieldState.invalid ? 'border-destructive' : 'border-muted focus:border-primary',
            className,
          )}
          {...inputProps}
        />
        {fieldState.invalid && <FieldError message={errorMessage} />}
      </Section>
    </View>
  );
}
