import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { type BoardCards, getTerritoryCards } from '../../../domain/board/board';

export const CardCounts = memo(function CardCounts({ board }: { board: BoardCards }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row self-stretch">
      {(['own', 'opponent'] as const).map(territory => (
        <View key={territory} className="flex-1 items-center">
          <ThemedText variant="caption" color="mutedForeground" allowFontScaling={false}>
            {t(`practice.players.${territory}`)}
          </ThemedText>
          <ThemedText isTabular variant="metric" allowFontScaling={false}>
            {getTerritoryCards(board, territory).length}
          </ThemedText>
        </View>
      ))}
    </View>
  );
});
