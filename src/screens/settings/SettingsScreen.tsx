import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../app.json';
import { MemoriseTimeRow } from '../../components/controls/MemoriseTimeRow';
import { MenuRow } from '../../components/controls/MenuRow';
import { SegmentedField } from '../../components/controls/SegmentedField';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Section } from '../../components/layout/Section';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { DataSection } from './components/DataSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <ScreenLayout title={t('settings.title')}>
      <Section title={t('settings.practice')}>
        <SwitchRow
          title={t('settings.showNumber')}
          value={useSetting('showNumber')}
          onChange={showNumber => updateSettings({ showNumber })}
        />
        <SwitchRow
          title={t('settings.haptics')}
          value={useSetting('hapticsEnabled')}
          onChange={hapticsEnabled => updateSettings({ hapticsEnabled })}
        />
        <MemoriseTimeRow />
      </Section>
      <SegmentedField
        label={t('settings.language')}
        options={['system', 'en', 'ja']}
        getOptionLabel={option => t(`settings.languages.${option}`)}
        value={useSetting('language')}
        onChange={language => updateSettings({ language })}
      />
      <SegmentedField
        label={t('settings.appearance')}
        options={['system', 'light', 'dark']}
        getOptionLabel={option => t(`settings.appearances.${option}`)}
        value={useSetting('appearance')}
        onChange={appearance => updateSettings({ appearance })}
      />
      <DataSection />
      <Section title={t('common.appName')}>
        <MenuRow
          title={t('settings.about')}
          value={t('about.version', { version })}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </ScreenLayout>
  );
}
