import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSoundGroup } from '../../components/cards/formatSoundGroup';
import { ActionButton } from '../../components/controls/ActionButton';
import { FilterChip } from '../../components/controls/FilterChip';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { TextButton } from '../../components/controls/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Section } from '../../components/layout/Section';
import { ThemedText } from '../../components/ThemedText';
import { CHANGING_SOUND_GROUPS } from '../../domain/kimarijiChange/kimarijiChangeSetup';
import { useSetup } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { ChangeExample } from './components/ChangeExample';

export function ChangeSetupScreen({ navigation }: ScreenProps<'ChangeSetup'>): ReactNode {
  const { t } = useTranslation();
  const [setup, updateSetup] = useSetup('kimarijiChangeSetup');
  const { soundGroups } = setup;
  const isAllSelected = soundGroups.length === CHANGING_SOUND_GROUPS.length;

  return (
    <ScreenLayout
      title={t('modes.kimarijiChange')}
      footer={
        <ActionButton
          label={t('common.start')}
          disabled={soundGroups.length === 0}
          onPress={() => navigation.navigate('ChangeRun', setup)}
          className="flex-1"
        />
      }
    >
      <ChangeExample />
      <ThemedText color="mutedForeground" className="mt-3">
        {t('change.intro')}
      </ThemedText>
      <Section
        title={t('change.groups')}
        action={
          <TextButton
            label={t(isAllSelected ? 'picker.deselectAll' : 'picker.selectAll')}
            onPress={() => updateSetup({ soundGroups: isAllSelected ? [] : CHANGING_SOUND_GROUPS })}
          />
        }
      >
        <View className="mb-2 flex-row flex-wrap gap-x-1.5">
          {CHANGING_SOUND_GROUPS.map(soundGroup => (
            <FilterChip
              key={soundGroup}
              label={formatSoundGroup(t, soundGroup)}
              isSelected={soundGroups.includes(soundGroup)}
              onPress={() => updateSetup({ soundGroups: xor(soundGroups, [soundGroup]) })}
            />
          ))}
        </View>
      </Section>
      <SwitchRow
        title={t('change.showReadPoems')}
        description={t('change.showReadPoemsDescription')}
        value={setup.showsReadPoems}
        onChange={showsReadPoems => updateSetup({ showsReadPoems })}
      />
      {soundGroups.length === 0 && <Notice message={t('change.noGroups')} />}
    </ScreenLayout>
  );
}
