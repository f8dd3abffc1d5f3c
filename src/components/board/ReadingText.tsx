import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { VerticalText } from '../cards/VerticalText';

const MAX_LINE_HEIGHT = 46;

interface Props {
  /** Empty between reads. The view stays mounted, so it is measured before a reading appears. */
  text: string;
  /** Shown in small type to the right of `text`. */
  pronunciation?: string;
  /** The number of kana to leave room for. Defaults to the length of `text`. */
  reservedLength?: number;
}

/** The reading as one column, as large as the free space allows. */
export function ReadingText({
  text,
  pronunciation,
  reservedLength = text.length,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const lineHeight = Math.min(MAX_LINE_HEIGHT, (size?.height ?? Infinity) / reservedLength);

  useEffect(() => {
    if (text !== '') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View className="my-1 flex-1 self-stretch" onLayout={handleLayout}>
      {text !== '' && (
        <View
          accessible
          role="img"

          aria-label={t('board.reading', { text })}
          className="absolute inset-0 flex-row items-start justify-center gap-1"
        >
          <VerticalText
            text={text}
            color="foreground"
            fontSize={lineHeight * 0.9}
            lineHeight={lineHeight}
          />
          {pronunciation !== undefined && (
            <VerticalText
              text={pronunciation}
              color="mutedForeground"
              fontSize={Math.max(lineHeight * 0.4, 13)}
              lineHeight={lineHeight}
            />
          )}
        </View>
      )}
    </View>
  );
}
