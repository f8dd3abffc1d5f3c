import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { createFormResolver } from '../../components/forms/createFormResolver';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { getOverlappingCardIds } from '../../domain/matches/Match';
import {
  createFormValues,
  createMatchFormSchema,
  createNewMatchContent,
  getRecentOpponents,
} from '../../domain/matches/matchForm';
import { useDeleteMatch, useMatches, useSaveMatch } from '../../hooks/matchQueries';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useShowToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { MatchFields } from './components/MatchFields';
import { formatOverlap } from './formatOverlap';

export function MatchEditorScreen({ route }: ScreenProps<'MatchEditor'>): ReactNode {
  const { t } = useTranslation();
  const { match } = route.params;
  const formatDate = useFormatDate();
  const showToast = useShowToast();
  const today = useToday();
  const newId = useNewRecordId();
  const matchId = match?.id ?? newId;
  const saveMatch = useSaveMatch(matchId);
  const deleteMatch = useDeleteMatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // The Match List, which opens this screen, has already loaded these.
  const { data: recentMatches = [] } = useMatches();

  // After a time zone change, a match that is already saved can be dated tomorrow.
  const latestDate = match && match.date > today ? match.date : today;
  const { control, getValues, handleSubmit, formState } = useForm({
    resolver: createFormResolver(createMatchFormSchema(latestDate)),
    defaultValues: createFormValues(match ?? createNewMatchContent(today, recentMatches)),
  });
  const submitForm = handleSubmit(content => saveMatch.mutate(content), reportOverlap);

  // An invalid text field takes the focus, but the card lists can be out of view.
  function reportOverlap(): void {
    const overlappingIds = getOverlappingCardIds(getValues());
    if (overlappingIds.length > 0) showToast(formatOverlap(t, overlappingIds));
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    deleteMatch.mutate(matchId);
  }

  return (
    <ScreenLayout
      title={t(match ? 'matches.edit' : 'matches.new')}
      isScrollable={false}
      headerAction={
        match && (
          <IconButton
            icon={Trash}
            label={t('matches.deleteMatch')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <ActionButton
          label={t('common.save')}
          onPress={() => void submitForm()}
          className="flex-1"
        />
      }
    >
      <MatchFields control={control} recentOpponents={getRecentOpponents(recentMatches)} />
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isDone={saveMatch.isSuccess || deleteMatch.isSuccess}
      />
      {match && isConfirmingDelete && (
        <ConfirmationSheet
          title={t('matches.deleteTitle')}
          message={t(`matches.deleteMessages.${match.opponent ? match.result : 'unnamed'}`, {
            opponent: match.opponent,
            date: formatDate(match.date, 'dayMonth'),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
}
