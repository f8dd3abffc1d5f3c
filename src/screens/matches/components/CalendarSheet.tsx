import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { ThemedText } from '../../../components/ThemedText';
import { addLocalMonths, getCalendarWeeks, isSameMonth } from '../../../domain/time/calendarMonth';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useToday } from '../../../hooks/useToday';

interface Props {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function CalendarSheet({ selectedDate, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(selectedDate);
  const weeks = getCalendarWeeks(monthDate);
  const isLatestMonth = isSameMonth(monthDate, today);

  function addMonths(monthCount: number): void {
    const date = addLocalMonths(monthDate, monthCount);
    setMonthDate(date > today ? today : date);
  }

  function renderDay(date: LocalDate): ReactNode {
    if (!isSameMonth(date, monthDate)) return <View key={date} className="h-11 flex-1" />;
    const isSelected = date === selectedDate;
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'fullDate')}
        disabled={date > today}
        onPress={() => onSelect(date)}
        className={clsx(
          'h-11 flex-1 items-center justify-center rounded-input active:opacity-50',
          isSelected && 'bg-primary',
          date === today && !isSelected && 'bg-muted',
          date > today && 'opacity-30',
        )}
      >
        <ThemedText
          isTabular
          variant="label"
          color={isSelected ? 'primaryForeground' : 'foreground'}
        >
          {formatDate(date, 'day')}
        </ThemedText>
      </Pressable>
    );
  }

  return (
    <BottomSheet title={t('matches.date')} onClose={onClose}>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon={ChevronsLeft}
          label={t('matches.previousYear')}
          onPress={() => addMonths(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('matches.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <ThemedText isLive variant="rowTitle" className="flex-1 text-center">
          {formatDate(monthDate, 'monthYear')}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label={t('matches.nextMonth')}
          disabled={isLatestMonth}
          onPress={() => addMonths(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label={t('matches.nextYear')}
          disabled={isLatestMonth}
          onPress={() => addMonths(12)}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {weeks[0]?.map(date => (
          <ThemedText
            key={date}
            variant="footnote"
            color="mutedForeground"
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekday')}
          </ThemedText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </BottomSheet>
  );
}
