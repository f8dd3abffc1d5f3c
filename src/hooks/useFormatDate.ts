import { format } from 'date-fns/format';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../domain/time/localDate';

type DatePattern = 'day' | 'dayMonth' | 'fullDate' | 'monthYear' | 'weekday';

export function useFormatDate(): (localDate: LocalDate, pattern: DatePattern) => string {
  const { t, i18n } = useTranslation();
  const options = i18n.language === 'ja' ? { locale: ja } : {};
  // parseISO reads a date without a time as local midnight, so the day does not shift.
  return (localDate, pattern) =>
    format(parseISO(localDate), t(`dates.patterns.${pattern}`), options);
}
