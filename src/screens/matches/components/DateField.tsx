import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MenuRow } from '../../../components/controls/MenuRow';
import { FieldError } from '../../../components/forms/FieldError';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatDate } from '../../../hooks/useFormatDate';
import type { MatchControl } from '../MatchControl';
import { CalendarSheet } from './CalendarSheet';

export function DateField({ control }: { control: MatchControl }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: LocalDate): void {
    field.onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <MenuRow
        icon={Calendar}
        title={t('matches.date')}
        value={formatDate(field.value, 'fullDate')}
        onPress={openCalendar}
      />
      {fieldState.invalid && <FieldError message={t('matches.futureDate')} />}
      {isOpen && (
        <CalendarSheet
          selectedDate={field.value}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
