import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../domain/settings/Settings';
import { createI18n, type Language } from './createI18n';

function getDeviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja') ? 'ja' : 'en';
}

interface Props {
  language: Settings['language'];
  children: ReactNode;
}

export function LanguageProvider({ language, children }: Props): ReactNode {
  const i18n = useMemo(
    () => createI18n(language === 'system' ? getDeviceLanguage() : language),
    [language],
  );
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
