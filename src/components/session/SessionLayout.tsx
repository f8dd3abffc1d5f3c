import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveSession } from '../../hooks/session/useSession';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Meter } from '../metrics/Meter';
import { PausableContent } from './PausableContent';
import { SessionHeader } from './SessionHeader';

interface Props {
  session: ActiveSession;
  questionIndex: number;
  questionCount: number;
  children: ReactNode;
}

/** The screen of a timed mode that shows one card at a time. */
export function SessionLayout({
  session,
  questionIndex,
  questionCount,
  children,
}: Props): ReactNode {
  return (
    <PausableContent session={session}>
      <ScreenFrame>
        <View className="px-2 py-1.5">
          <SessionHeader
            title={`${questionIndex + 1} / ${questionCount}`}
            onPause={session.pause}
          />
        </View>
        <Meter ratio={(questionIndex + 1) / questionCount} className="mx-gutter" />
        {children}
      </ScreenFrame>
    </PausableContent>
  );
}
