import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../app.json';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Section } from '../../components/layout/Section';
import { ThemedText } from '../../components/ThemedText';
import fontLicenses from './fontLicenses.json';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('settings.about')}>
      <EmptyState title={t('common.appName')} message={t('about.version', { version })} />
      <ThemedText>{t('about.privacy')}</ThemedText>
      <Section title={t('about.cardData')}>
        <ThemedText>{t('about.cardDataCredit')}</ThemedText>
      </Section>
      <Section title={t('about.fontLicenses')}>
        {fontLicenses.notices.map(notice => (
          <ThemedText key={notice} className="mb-3">
            {notice}
          </ThemedText>
        ))}
        <ThemedText variant="caption" color="mutedForeground">
          {fontLicenses.paragraphs.join('\n\n')}
        </ThemedText>
      </Section>
    </ScreenLayout>
  );
}
