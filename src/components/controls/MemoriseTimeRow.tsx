import clamp from 'lodash-es/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_MEMORISE_SEC, MIN_MEMORISE_SEC } from '../../domain/settings/Settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { ThemedText } from '../ThemedText';
import { IconButton } from './IconButton';
import { ROW_CLASS, RowText } from './RowText';

const STEP_SEC = 5;

export function MemoriseTimeRow(): ReactNode {
  const { t } = useTranslation();
  const memoriseSec = useSetting('memoriseSec');
  const updateSettings = useUpdateSettings();
  const label = t('board.memoriseTime');

  function addSeconds(seconds: number): void {
    updateSettings({
      memoriseSec: clamp(memoriseSec + seconds, MIN_MEMORISE_SEC, MAX_MEMORISE_SEC),
    });
  }

  return (
    <View className={ROW_CLASS}>
      <RowText title={label} />
      <IconButton
        isFilled
        icon={Minus}
        label={t('stepper.decrease', { label })}
        disabled={memoriseSec === MIN_MEMORISE_SEC}
        onPress={() => addSeconds(-STEP_SEC)}
      />
      <ThemedText isTabular isLive variant="rowTitle" className="min-w-12 text-center">
        {t('units.seconds', { seconds: memoriseSec })}
      </ThemedText>
      <IconButton
        isFilled
        icon={Plus}
        label={t('stepper.increase', { label })}
        disabled={memoriseSec === MAX_MEMORISE_SEC}
        onPress={() => addSeconds(STEP_SEC)}
      />
    </View>
  );
}
