import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ApiError } from '@/lib/api/errors';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  /** Shown when the resource is gone, or its link is malformed. */
  missingTitle: string;
  missingMessage: string;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the screen of an online resource, or a plain one with its query's state. */
export function QueryScreen<Data>({
  query,
  title,
  missingTitle,
  missingMessage,
  skeleton,
  children,
}: QueryScreenProps<Data>) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const isMissing =
    query.error instanceof ApiError && [404, 422].includes(query.error.status);
  if (query.data !== undefined && !isMissing) return children(query.data);

  return (
    <Screen title={title}>
      <ScreenScroll>
        {isMissing ? (
          <EmptyState
            icon="magnify-remove-outline"
            hue="slate"
            title={missingTitle}
            message={missingMessage}
            action={{
              label: t('listing.browse'),
              variant: 'tinted',
              onPress: () =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Market' },
                  { pop: true }
                ),
            }}
          />
        ) : (
          <QueryContent query={query} skeleton={skeleton}>
            {() => null}
          </QueryContent>
        )}
      </ScreenScroll>
    </Screen>
  );
}
