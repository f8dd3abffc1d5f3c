import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveSession } from '../../hooks/session/useSession';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { PausableContent } from '../session/PausableContent';
import { SessionHeader } from '../session/SessionHeader';

const BOARD_PADDING = 8;

interface Props {
  session: ActiveSession;
  title: string;
  board: ReactNode;
  /** Fills the free space of the panel: the reading, or a countdown. */
  prompt: ReactNode;
  status: ReactNode;
  actions: ReactNode;
}

/** Puts the reading panel beside the board in landscape, and below it in portrait. */
export function BoardScreenLayout({
  session,
  title,
  board,
  prompt,
  status,
  actions,
}: Props): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  const isPortrait = size !== null && size.height > size.width;
  const header = <SessionHeader title={title} onPause={session.pause} />;
  const landscapeBoardPadding = {
    paddingTop: top + BOARD_PADDING,
    paddingBottom: Math.max(bottom, BOARD_PADDING),
    paddingLeft: Math.max(left, BOARD_PADDING),
    paddingRight: BOARD_PADDING,
  };

  return (
    <PausableContent session={session}>
      <View className={clsx('flex-1', !isPortrait && 'flex-row')} onLayout={handleLayout}>
        {isPortrait && (
          <View className="px-2 pb-1" style={{ paddingTop: top }}>
            {header}
          </View>
        )}
        <View
          className="flex-1 bg-board-background"
          style={isPortrait ? { padding: BOARD_PADDING } : landscapeBoardPadding}
        >
          {board}
        </View>
        <View
          style={{ paddingTop: isPortrait ? 0 : top, paddingRight: right, paddingBottom: bottom }}
        >
          <View
            className={
              isPortrait
                ? 'h-[164px] w-full max-w-content flex-row self-center px-2 pt-2'
                : 'w-[156px] flex-1'
            }
          >
            {!isPortrait && header}
            <View className="flex-1 items-center justify-center px-3">{prompt}</View>
            <View className={clsx('justify-end gap-2 px-3 pb-2', isPortrait && 'flex-1')}>
              {status && (
                <View aria-live="polite" className="min-h-[60px] items-center justify-center">
                  {status}
                </View>
              )}
              <View className="min-h-[52px] gap-2">{actions}</View>
            </View>
          </View>
        </View>
      </View>
    </PausableContent>
  );
}
