import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { ThemedTextInput, type ThemedTextInputProps } from '../controls/ThemedTextInput';
import { Section } from '../layout/Section';
import { FieldError } from './FieldError';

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
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Section title={inputProps.label}>
      <ThemedTextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        className={clsx(
          'rounded-input border-[1.5px] bg-muted px-3',
          fieldState.invalid ? 'border-destructive' : 'border-muted focus:border-primary',
          className,
        )}
        {...inputProps}
      />
      {fieldState.invalid && <FieldError message={errorMessage} />}
    </Section>
  );
}
