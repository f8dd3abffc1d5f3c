import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import type { Card } from '../../domain/cards/Card';
import { getTorifudaOpening } from '../../domain/cards/cardText';
import { MAX_MNEMONIC_LENGTH, mnemonicTextSchema } from '../../domain/study/studyRecords';
import { useSaveMnemonic } from '../../hooks/studyQueries';
import { createFormResolver } from '../forms/createFormResolver';
import { TextField } from '../forms/TextField';
import { BottomSheet } from '../overlays/BottomSheet';
import { SheetActions } from '../overlays/SheetActions';
import { ThemedText } from '../ThemedText';

const formSchema = z.object({ text: mnemonicTextSchema });

interface Props {
  card: Card;
  initialText: string;
  onClose: () => void;
}

export function MnemonicSheet({ card, initialText, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const saveMnemonic = useSaveMnemonic(card.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { text: initialText },
  });
  const submitForm = handleSubmit(({ text }) => saveMnemonic.mutate(text, { onSuccess: onClose }));

  return (
    // Once the text is edited, only "Cancel" discards it.
    <BottomSheet
      title={`${card.kimariji} → ${getTorifudaOpening(card)}…`}
      onClose={formState.isDirty ? () => Keyboard.dismiss() : onClose}
    >
      <ThemedText variant="footnote" color="mutedForeground">
        {t('mnemonic.hint')}
      </ThemedText>
      <TextField
        control={control}
        name="text"
        label={t('mnemonic.title')}
        placeholder={t('mnemonic.placeholder')}
        errorMessage={t('forms.textLength', { maxLength: MAX_MNEMONIC_LENGTH })}
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <SheetActions
        confirmLabel={t('common.save')}
        onConfirm={() => void submitForm()}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
