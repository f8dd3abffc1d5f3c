import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getActionProps } from '../../../components/controls/getActionProps';
import { getItemAt } from '../../../domain/collections/getItemAt';
import {
  FLICK_DIRECTIONS,
  type FlickDirection,
  PAD_KEYS,
  type PadKey,
} from '../../../domain/trainer/kanaPad';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePadTouches } from '../usePadTouches';
import { PadKeyFace } from './PadKeyFace';

interface Props {
  /** `timestamp` is that of the release. A screen reader's action has none. */
  onKey: (padKey: PadKey, direction: FlickDirection, timestamp?: number) => void;
}

export function KanaPad({ onKey }: Props): ReactNode {
  const { t } = useTranslation();
  const [padSize, handleLayout] = useMeasuredSize();
  const { heldFlick, getResponderProps } = usePadTouches(
    padSize,
    ({ keyIndex, direction }, timestamp) =>
      onKey(getItemAt(PAD_KEYS, keyIndex), direction, timestamp),
  );

  function renderKey(padKey: PadKey, keyIndex: number): ReactNode {
    const heldDirection = heldFlick?.keyIndex === keyIndex ? heldFlick.direction : undefined;
    const flickActions = FLICK_DIRECTIONS.flatMap(direction => {
      const label = typeof padKey === 'object' && padKey[direction];
      return label ? { label, perform: () => onKey(padKey, direction) } : [];
    });
    return (
      <View
        key={keyIndex}
        accessible
        role="button"
        aria-label={typeof padKey === 'object' ? padKey.center : t(`pad.${padKey}`)}
        {...getActionProps(() => onKey(padKey, 'center'), flickActions)}
        {...getResponderProps(keyIndex)}
        // The keys are siblings, so that a held key can raise its hint above all the others.
        className={clsx('w-[30%] grow p-[3px]', heldDirection && 'z-10')}
      >
        <PadKeyFace padKey={padKey} heldDirection={heldDirection} />
      </View>
    );
  }

  return (
    <View className="mx-2 rounded-panel bg-muted p-2">
      <View
        role="group"
        aria-label={t('trainer.inputMethods.pad')}
        className="flex-row flex-wrap"
        onLayout={handleLayout}
      >
        {PAD_KEYS.map(renderKey)}
      </View>
    </View>
  );
}
