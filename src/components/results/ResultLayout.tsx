import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { ScreenLayout } from '../layout/ScreenLayout';
import { ResultActions, type ResultActionsProps } from './ResultActions';
import { UnsavedNotice } from './UnsavedNotice';

interface Props extends ResultActionsProps {
  /** A list or a `ScrollContent`. */
  children: ReactNode;
}

export function ResultLayout({ children, ...actionsProps }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={t('result.title')}
      backButtonKind="close"
      isScrollable={false}
      headerAction={
        <IconButton
          icon={House}
          label={t('common.home')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home'))}
        />
      }
      footer={<ResultActions {...actionsProps} />}
    >
      <View className="px-gutter">
        <UnsavedNotice />
      </View>
      {children}
    </ScreenLayout>
  );
}
