import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { RowText } from '../../components/controls/RowText';
import { Badge } from '../../components/feedback/Badge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import type { Layout } from '../../domain/layouts/Layout';
import { groupSlotEntries } from '../../domain/layouts/slots';
import { useLayouts } from '../../hooks/layoutQueries';
import type { ScreenProps } from '../../navigation/types';
import { LayoutActionsSheet } from './components/LayoutActionsSheet';
import { NewLayoutSheet } from './components/NewLayoutSheet';
import { formatOwnSummary } from './formatSlots';

export function LayoutListScreen({ navigation }: ScreenProps<'LayoutList'>): ReactNode {
  const { t } = useTranslation();
  const layoutsQuery = useLayouts();
  const [isCreating, setIsCreating] = useState(false);
  const [menuLayout, setMenuLayout] = useState<Layout | null>(null);

  function renderLayout(layout: Layout): ReactNode {
    return (
      <View key={layout.id} className="flex-row items-center gap-1 border-b border-divider">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('LayoutEditor', { layout, isNew: false })}
          className="flex-1 flex-row items-center gap-3 py-3.5 active:opacity-50"
        >
          <RowText
            title={layout.name}
            description={formatOwnSummary(t, groupSlotEntries(layout.slots))}
          />
          {layout.active && <Badge color="primary" label={t('layouts.active')} />}
        </Pressable>
        <IconButton
          icon={Ellipsis}
          label={t('layouts.actions', { name: layout.name })}
          onPress={() => setMenuLayout(layout)}
        />
      </View>
    );
  }

  return (
    <>
      <ScreenLayout
        title={t('layouts.title')}
        footer={
          <ActionButton
            label={t('layouts.new')}
            onPress={() => setIsCreating(true)}
            className="flex-1"
          />
        }
      >
        <QueryContent query={layoutsQuery}>
          {layouts =>
            layouts.length > 0 ? (
              layouts.map(renderLayout)
            ) : (
              <EmptyState title={t('layouts.emptyTitle')} message={t('layouts.emptyMessage')} />
            )
          }
        </QueryContent>
      </ScreenLayout>
      {isCreating && <NewLayoutSheet onClose={() => setIsCreating(false)} />}
      {menuLayout && <LayoutActionsSheet layout={menuLayout} onClose={() => setMenuLayout(null)} />}
    </>
  );
}
