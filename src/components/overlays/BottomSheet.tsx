import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorScope } from '../../theme/ColorScope';
import { ThemedText } from '../ThemedText';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

interface Props {
  title: string;
  /** Called by the backdrop and Android's back button. Without it the sheet cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * Open while it is mounted. iOS presents one modal at a time, so a sequence of steps changes the
 * content of one sheet instead of replacing the sheet.
 */
export function BottomSheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onRequestClose={onClose}
    >
      <ColorScope>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          className="flex-1 bg-backdrop"
        >
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            disabled={!onClose}
            onPress={onClose}
            className="flex-1"
            style={{ minHeight: top + 16 }}
          />
          <Animated.View style={slideStyle}>
            <View
              className="w-full max-w-content shrink self-center rounded-t-sheet bg-elevated"
              style={{ paddingBottom: bottom }}
            >
              <View className="my-2.5 h-1 w-9 self-center rounded-full bg-divider" />
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="px-gutter pb-3 pt-2"
              >
                <ThemedText role="heading" variant="screenTitle" className="mb-2">
                  {title}
                </ThemedText>
                {children}
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ColorScope>
    </Modal>
  );
}
