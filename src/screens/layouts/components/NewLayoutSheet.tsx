import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '../../../components/controls/SegmentedField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { createStarterSlots } from '../../../domain/layouts/createStarterSlots';
import { useNewRecordId } from '../../../hooks/useNewRecordId';
import { LayoutNameForm } from './LayoutNameForm';

export function NewLayoutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useNewRecordId();
  const [source, setSource] = useState<'starter' | 'empty'>('starter');

  function openEditor(name: string): void {
    onClose();
    const slots = source === 'starter' ? createStarterSlots() : [];
    navigation.navigate('LayoutEditor', { layout: { id, name, slots }, isNew: true });
  }

  return (
    <BottomSheet title={t('layouts.new')} onClose={onClose}>
      <LayoutNameForm
        initialName={t('layouts.defaultName')}
        submitLabel={t('layouts.create')}
        onSubmit={openEditor}
        onCancel={onClose}
      >
        <SegmentedField
          label={t('layouts.source')}
          options={['starter', 'empty']}
          getOptionLabel={option => t(`layouts.sources.${option}`)}
          hint={t(`layouts.sourceHints.${source}`)}
          value={source}
          onChange={setSource}
        />
      </LayoutNameForm>
    </BottomSheet>
  );
}
