import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ROW_CLASS } from '../../../components/controls/RowText';
import { Badge } from '../../../components/feedback/Badge';
import { Section } from '../../../components/layout/Section';
import { ThemedText } from '../../../components/ThemedText';
import { getSignedCardDiff, type Match } from '../../../domain/matches/Match';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { formatSignedNumber } from '../formatSignedNumber';

interface Props {
  match: Match;
  /** Shows the month as a heading above the row. */
  startsMonth: boolean;
}

export const MatchRow = memo(function MatchRow({ match, startsMonth }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const details = [
    formatDate(match.date, 'dayMonth'),
    t('matches.roundNumber', { round: match.round }),
    match.event,
  ];

  return (
    <>
      {startsMonth && <Section title={formatDate(match.date, 'monthYear')} />}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('MatchEditor', { match })}
        className={clsx(ROW_CLASS, 'active:opacity-50')}
      >
        <Badge
          color={match.result === 'win' ? 'primary' : 'foreground'}
          label={t(`matches.results.${match.result}`)}
          className="min-h-8 min-w-[52px]"
        />
        <View className="flex-1 py-0.5">
          <ThemedText variant="rowTitle" numberOfLines={1}>
            {match.opponent || t('matches.unnamedOpponent')}
          </ThemedText>
          <ThemedText variant="footnote" color="mutedForeground" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
        <ThemedText isTabular variant="screenTitle">
          {formatSignedNumber(getSignedCardDiff(match))}
        </ThemedText>
      </Pressable>
    </>
  );
});
