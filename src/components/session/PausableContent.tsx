import { clsx } from 'clsx';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActiveSession } from '../../hooks/session/useSession';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ActionButton } from '../controls/ActionButton';
import { ConfirmationSheet } from '../overlays/ConfirmationSheet';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

function PauseOverlay({ onResume }: { onResume: () => void }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View className="absolute inset-0 items-center justify-center px-gutter">
      <View className="mb-4 size-16 items-center justify-center rounded-full bg-muted">
        <ThemedIcon icon={Pause} size={28} />
      </View>
      <ThemedText role="heading" variant="metric">
        {t('session.paused')}
      </ThemedText>
      <ThemedText color="mutedForeground" className="mt-1 text-center">
        {t('session.pausedMessage')}
      </ThemedText>
      <View className="mt-6 w-64 gap-2">
        <ActionButton label={t('session.resume')} onPress={onResume} />
        <ActionButton variant="secondary" label={t('session.endRun')} onPress={closeScreen} />
      </View>
    </View>
  );
}

interface Props {
  session: ActiveSession;
  children: ReactNode;
}

/** Hides `children` during a pause without unmounting them, and asks before a run is abandoned. */
export function PausableContent({ session, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPaused, resume, leaveConfirmation } = session;

  function continueRun(): void {
    leaveConfirmation.cancel();
    resume();
  }

  return (
    <View className="flex-1 bg-background">
      <View
        collapsable={false}
        aria-hidden={isPaused}
        className={clsx('flex-1', isPaused && 'pointer-events-none opacity-0')}
      >
        {children}
      </View>
      {isPaused && <PauseOverlay onResume={resume} />}
      {leaveConfirmation.isRequested && (
        <ConfirmationSheet
          title={t('session.leaveTitle')}
          message={t('session.leaveMessage')}
          confirmLabel={t('session.leave')}
          cancelLabel={t('session.stay')}
          onConfirm={leaveConfirmation.confirm}
          onCancel={continueRun}
        />
      )}
    </View>
  );
}
