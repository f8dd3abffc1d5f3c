import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { THUMBNAIL_WIDTH } from '../../components/cards/CardRow';
import { Torifuda } from '../../components/cards/Torifuda';
import { ActionButton } from '../../components/controls/ActionButton';
import { ROW_CLASS } from '../../components/controls/RowText';
import { CheckMark } from '../../components/feedback/CheckMark';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Meter } from '../../components/metrics/Meter';
import { ThemedText } from '../../components/ThemedText';
import { CARD_COUNT } from '../../domain/cards/Card';
import { joinKimariji } from '../../domain/cards/cardText';
import { getItemAt } from '../../domain/collections/getItemAt';
import { countLearnedCards, type Lesson, LESSONS } from '../../domain/study/lessons';
import { useCompletedLessonIds } from '../../hooks/studyQueries';
import type { ScreenProps } from '../../navigation/types';

export function LessonListScreen({ navigation }: ScreenProps<'LessonList'>): ReactNode {
  const { t } = useTranslation();
  const completedQuery = useCompletedLessonIds();
  const nextLesson = LESSONS.find(lesson => completedQuery.data?.includes(lesson.id) === false);

  function openLesson(lesson: Lesson): void {
    navigation.navigate('Lesson', { lessonNumber: lesson.number });
  }

  function renderLesson(lesson: Lesson, isCompleted: boolean): ReactElement {
    const name = t('lessons.name', { number: lesson.number });
    return (
      <Pressable
        role="button"
        onPress={() => openLesson(lesson)}
        className={clsx(ROW_CLASS, 'active:opacity-50')}
      >
        <Torifuda card={getItemAt(lesson.cards, 0)} width={THUMBNAIL_WIDTH} />
        <View className="flex-1">
          <ThemedText variant="footnote" color="mutedForeground">
            {isCompleted ? `${name} · ${t('lessons.completed')}` : name}
          </ThemedText>
          <ThemedText variant="verseSmall">{joinKimariji(lesson.cards)}</ThemedText>
        </View>
        <CheckMark isChecked={isCompleted} />
      </Pressable>
    );
  }

  return (
    <ScreenLayout
      title={t('lessons.title')}
      isScrollable={false}
      footer={
        nextLesson && (
          <ActionButton
            label={t('lessons.continue', { number: nextLesson.number })}
            onPress={() => openLesson(nextLesson)}
            className="flex-1"
          />
        )
      }
    >
      <QueryContent query={completedQuery}>
        {completedIds => (
          <FlatList
            data={LESSONS}
            contentContainerClassName="px-gutter pb-6"
            renderItem={({ item: lesson }) =>
              renderLesson(lesson, completedIds.includes(lesson.id))
            }
            ListHeaderComponent={
              <>
                <ThemedText isTabular variant="metric">
                  {t('lessons.progress', { cardCount: countLearnedCards(completedIds) })}
                </ThemedText>
                {!nextLesson && (
                  <ThemedText color="mutedForeground">{t('lessons.allDone')}</ThemedText>
                )}
                <Meter ratio={countLearnedCards(completedIds) / CARD_COUNT} className="my-3" />
              </>
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
