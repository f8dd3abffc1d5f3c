import { createContext, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../services/useRequiredContext';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(() => showToast(t('common.saveFailed')), [showToast, t]);
}
