import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { InvalidDeckError } from '../../domain/cards/validateDeck';
import { NewerDataError } from '../../domain/storage/NewerDataError';

type ErrorKind = 'deck' | 'newerData' | 'storage' | 'render';

export function getStartupErrorKind(error: Error): ErrorKind {
  if (error instanceof InvalidDeckError) return 'deck';
  return error instanceof NewerDataError ? 'newerData' : 'storage';
}

interface Props {
  kind: ErrorKind;
  error: unknown;
  onRetry: () => void;
}

export function ErrorScreen({ kind, error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const canRetry = kind === 'storage' || kind === 'render';
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          isError
          title={t(`errors.${kind}.title`)}
          message={t(`errors.${kind}.message`)}
          action={canRetry ? { label: t('common.tryAgain'), onPress: onRetry } : undefined}
        />
        <ThemedText selectable variant="caption" color="mutedForeground" className="text-center">
          {String(error)}
        </ThemedText>
      </ScrollContent>
    </ScreenFrame>
  );
}
