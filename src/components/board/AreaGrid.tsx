import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type BoardArea, SCREEN_ROWS, TERRITORIES } from '../../domain/board/areas';
import { ThemedText } from '../ThemedText';

interface Props {
  renderArea: (area: BoardArea) => ReactNode;
  /** Shown at the end of the own territory's title line. */
  ownSummary?: string;
}

/** Arranges one view for each board area as the player sees the board. */
export function AreaGrid({ renderArea, ownSummary }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 bg-board-background p-2.5">
      {TERRITORIES.map(territory => (
        <View key={territory} className="gap-1">
          <View className="flex-row flex-wrap justify-between">
            <ThemedText variant="footnoteStrong">{t(`board.territories.${territory}`)}</ThemedText>
            {territory === 'own' && <ThemedText variant="footnoteStrong">{ownSummary}</ThemedText>}
          </View>
          {SCREEN_ROWS.filter(screenRow => screenRow.territory === territory).map(
            ({ left, right }) => (
              <View key={left.row} className="flex-row gap-1">
                {renderArea(left)}
                {renderArea(right)}
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}
