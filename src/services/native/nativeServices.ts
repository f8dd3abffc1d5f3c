import 'react-native-get-random-values';
import './installTextDecoder';

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { v7 as createUuid } from 'uuid';

import type { Services } from '../Services';
import { systemClock } from '../systemClock';
import { nativeFiles } from './nativeFiles';
import { openNativeRepository } from './openNativeRepository';

export const nativeServices: Services = {
  openRepository: openNativeRepository,
  clock: systemClock,
  random: Math.random,
  // Version 7 ids sort by time, so inserts append to the index and exports are chronological.
  createId: () => createUuid(),
  haptics: {
    playCorrect: () => trigger('impactLight'),
    playMiss: () => trigger('notificationError'),
  },
  files: nativeFiles,
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  setSystemAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  hideSplash: () => void BootSplash.hide({ fade: true }),
};
