import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '../../../components/controls/SegmentedField';
import type { CardsPerSide } from '../../../domain/board/boardSetup';

interface Props {
  value: CardsPerSide;
  onChange: (cardsPerSide: CardsPerSide) => void;
}

export function CardsPerSideField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedField
      label={t('board.cardsPerSide')}
      options={[4, 8, 16, 25]}
      getOptionLabel={String}
      value={value}
      onChange={onChange}
    />
  );
}
