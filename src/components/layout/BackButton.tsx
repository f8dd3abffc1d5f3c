import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { IconButton } from '../controls/IconButton';

export type BackButtonKind = 'back' | 'close';

export const BackButton = memo(function BackButton({ kind }: { kind: BackButtonKind }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      icon={kind === 'back' ? ArrowLeft : X}
      label={t(`common.${kind}`)}
      onPress={closeScreen}
    />
  );
});
