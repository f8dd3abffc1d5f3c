import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../components/controls/MenuRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import type { Layout } from '../../../domain/layouts/Layout';
import { createCopyName } from '../../../domain/layouts/layoutName';
import { useActivateLayout, useDeleteLayout, useSaveLayout } from '../../../hooks/layoutQueries';
import { useNewRecordId } from '../../../hooks/useNewRecordId';
import { LayoutNameForm } from './LayoutNameForm';

interface Props {
  layout: Layout;
  onClose: () => void;
}

export function LayoutActionsSheet({ layout, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const saveLayout = useSaveLayout();
  const activateLayout = useActivateLayout();
  const deleteLayout = useDeleteLayout();
  const copy = {
    ...layout,
    id: useNewRecordId(),
    name: createCopyName(layout.name, t('layouts.copySuffix')),
  };
  const closeOnSuccess = { onSuccess: onClose };

  switch (step) {
    case 'menu':
      return (
        <BottomSheet title={layout.name} onClose={onClose}>
          {!layout.active && (
            <MenuRow
              icon={CircleCheck}
              title={t('layouts.activate')}
              onPress={() => activateLayout.mutate(layout.id, closeOnSuccess)}
            />
          )}
          <MenuRow icon={Pencil} title={t('layouts.rename')} onPress={() => setStep('rename')} />
          <MenuRow
            icon={Copy}
            title={t('layouts.duplicate')}
            onPress={() => saveLayout.mutate(copy, closeOnSuccess)}
          />
          <MenuRow
            isDestructive
            icon={Trash}
            title={t('common.delete')}
            onPress={() => setStep('delete')}
          />
        </BottomSheet>
      );
    case 'rename':
      return (
        <BottomSheet title={t('layouts.rename')} onClose={onClose}>
          <LayoutNameForm
            initialName={layout.name}
            submitLabel={t('common.save')}
            onSubmit={name => saveLayout.mutate({ ...layout, name }, closeOnSuccess)}
            onCancel={onClose}
          />
        </BottomSheet>
      );
    case 'delete':
      return (
        <BottomSheet title={t('layouts.deleteTitle')} onClose={onClose}>
          <SheetActions
            isDestructive
            message={t('layouts.deleteMessage', { name: layout.name })}
            confirmLabel={t('common.delete')}
            onConfirm={() => deleteLayout.mutate(layout.id, closeOnSuccess)}
            onCancel={onClose}
          />
        </BottomSheet>
      );
  }
}
