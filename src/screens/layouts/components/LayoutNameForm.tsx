import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { createFormResolver } from '../../../components/forms/createFormResolver';
import { TextField } from '../../../components/forms/TextField';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { layoutNameSchema, MAX_LAYOUT_NAME_LENGTH } from '../../../domain/layouts/layoutName';

const formSchema = z.object({ name: layoutNameSchema });

interface Props {
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

export function LayoutNameForm({
  initialName,
  submitLabel,
  onSubmit,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('layouts.name')}
        errorMessage={t('layouts.nameLength', { maxLength: MAX_LAYOUT_NAME_LENGTH })}
        selectTextOnFocus
      />
      {children}
      <SheetActions
        confirmLabel={submitLabel}
        onConfirm={() => void submitForm()}
        onCancel={onCancel}
      />
    </>
  );
}
