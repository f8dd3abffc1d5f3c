import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '../../theme/ColorSchemeContext';

/** Most reads finish within a frame, where a spinner would only flicker. */
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View className="grow items-center justify-center py-8">
      {isSpinnerVisible && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}
