import type { TFunction } from 'i18next';

import { SOUND_GROUP_KANA, type SoundGroup } from '../../domain/cards/Card';

export function formatSoundGroup(t: TFunction, soundGroup: SoundGroup): string {
  return t('cards.soundGroupName', { kana: SOUND_GROUP_KANA[soundGroup], id: soundGroup });
}
