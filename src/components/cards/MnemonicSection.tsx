import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/cards/Card';
import { useMnemonicText } from '../../hooks/studyQueries';
import { FeedbackPressable } from '../controls/FeedbackPressable';
import { QueryContent } from '../feedback/QueryContent';
import { Section } from '../layout/Section';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { MnemonicSheet } from './MnemonicSheet';

export function MnemonicSection({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('mnemonic.title')}>
      <QueryContent query={useMnemonicText(card.id)}>
        {text => (
          <>
            <FeedbackPressable
              accessibilityHint={t('mnemonic.edit')}
              onPress={() => setIsEditing(true)}
              className="min-h-12 flex-row items-center gap-3 rounded-input bg-muted p-3"
            >
              <ThemedText color={text ? 'foreground' : 'mutedForeground'} className="flex-1">
                {text || t('mnemonic.add')}
              </ThemedText>
              <ThemedIcon icon={Pencil} color="mutedForeground" size={18} />
            </FeedbackPressable>
            {isEditing && (
              <MnemonicSheet card={card} initialText={text} onClose={() => setIsEditing(false)} />
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
}
