import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackPressable } from '../../../components/controls/FeedbackPressable';
import { RadioRow } from '../../../components/controls/RadioRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { PRACTICE_MODES, type PracticeMode } from '../../../domain/sessions/Session';
import { type CardTotals, sumTotals } from '../../../domain/statistics/totals';

interface Props {
  mode: PracticeMode;
  cardTotals: readonly CardTotals[];
  onChange: (mode: PracticeMode) => void;
}

export function ModeSelector({ mode, cardTotals, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectMode(option: PracticeMode): void {
    setIsOpen(false);
    onChange(option);
  }

  function countAttempts(option: PracticeMode): number {
    return sumTotals(cardTotals.filter(totals => totals.mode === option)).attemptCount;
  }

  return (
    <>
      <FeedbackPressable
        aria-label={t('stats.modeLabel', { mode: t(`modes.${mode}`) })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-input bg-muted pl-3 pr-2"
      >
        <ThemedText variant="label">{t(`modes.${mode}`)}</ThemedText>
        <ThemedIcon icon={ChevronDown} size={18} />
      </FeedbackPressable>
      {isOpen && (
        <BottomSheet title={t('stats.mode')} onClose={() => setIsOpen(false)}>
          {PRACTICE_MODES.map(option => (
            <RadioRow
              key={option}
              title={t(`modes.${option}`)}
              description={t('units.attemptCount', { count: countAttempts(option) })}
              isSelected={option === mode}
              onPress={() => selectMode(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
