import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/controls/ActionButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Meter } from '../../components/metrics/Meter';
import { ThemedText } from '../../components/ThemedText';
import { getItemAt } from '../../domain/collections/getItemAt';
import { createLessonConfig, LESSONS } from '../../domain/study/lessons';
import type { ScreenProps } from '../../navigation/types';
import { KimarijiIntroduction } from './components/KimarijiIntroduction';
import { LessonCard } from './components/LessonCard';

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): ReactNode {
  const { t } = useTranslation();
  const lesson = getItemAt(LESSONS, route.params.lessonNumber - 1);
  const pages = lesson.number === 1 ? ['introduction' as const, ...lesson.cards] : lesson.cards;
  const [pageIndex, setPageIndex] = useState(0);
  const page = getItemAt(pages, pageIndex);
  const isLastPage = pageIndex === pages.length - 1;

  const footer = (
    <>
      {pageIndex > 0 && (
        <ActionButton
          variant="secondary"
          label={t('lessons.previous')}
          onPress={() => setPageIndex(pageIndex - 1)}
          className="flex-1"
        />
      )}
      <ActionButton
        label={t(isLastPage ? 'lessons.startQuiz' : 'common.next')}
        onPress={() =>
          isLastPage
            ? navigation.replace('TrainerRun', createLessonConfig(lesson))
            : setPageIndex(pageIndex + 1)
        }
        className="flex-[2]"
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('lessons.name', { number: lesson.number })}
      isScrollable={false}
      headerAction={
        <ThemedText
          isTabular
          variant="label"
          color="mutedForeground"
          className="px-3"
        >{`${pageIndex + 1} / ${pages.length}`}</ThemedText>
      }
      footer={footer}
    >
      <Meter ratio={(pageIndex + 1) / pages.length} className="mx-gutter" />
      <ScrollContent key={pageIndex}>
        {page === 'introduction' ? <KimarijiIntroduction /> : <LessonCard card={page} />}
      </ScrollContent>
    </ScreenLayout>
  );
}
