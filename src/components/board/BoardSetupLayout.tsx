import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeSlots } from '../../domain/board/dealBoard';
import { useActiveLayout } from '../../hooks/layoutQueries';
import { ActionButton } from '../controls/ActionButton';
import { MenuRow } from '../controls/MenuRow';
import { TextButton } from '../controls/TextButton';
import { Notice } from '../feedback/Notice';
import { QueryContent } from '../feedback/QueryContent';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ThemedText } from '../ThemedText';
import { BoardPreview, type BoardPreviewProps } from './BoardPreview';

interface Props {
  title: string;
  introduction: string;
  preview: BoardPreviewProps;
  onDeal: (homeSlots: HomeSlots) => void;
  /** The mode's own options. */
  children: ReactNode;
}

/** The set-up screen of a mode that deals a board on the active layout. */
export function BoardSetupLayout({
  title,
  introduction,
  preview,
  onDeal,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layoutQuery = useActiveLayout();

  function openLayouts(): void {
    navigation.navigate('LayoutList');
  }

  return (
    <ScreenLayout
      title={title}
      footer={
        <ActionButton
          label={t('board.deal')}
          disabled={!layoutQuery.isSuccess}
          onPress={() => onDeal(layoutQuery.data?.slots ?? null)}
          className="flex-1"
        />
      }
    >
      <BoardPreview {...preview} />
      <ThemedText color="mutedForeground" className="mt-3">
        {introduction}
      </ThemedText>
      <QueryContent query={layoutQuery}>
        {layout =>
          layout ? (
            <MenuRow title={t('board.layout')} value={layout.name} onPress={openLayouts} />
          ) : (
            <Notice
              message={t('board.noLayout')}
              action={<TextButton label={t('board.createLayout')} onPress={openLayouts} />}
            />
          )
        }
      </QueryContent>
      {children}
    </ScreenLayout>
  );
}
