import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, or `children` with its data. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      isError
      title={t('errors.load.title')}
      message={t('errors.load.message')}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
