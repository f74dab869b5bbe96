import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  QueryScreen,
  type QueryScreenProps,
} from '@/components/ui/QueryScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ApiError } from '@/lib/api/errors';

/** A deleted resource answers 404, and a malformed link 422. */
const MISSING_STATUSES = [404, 422];

interface MarketQueryScreenProps<Data> extends QueryScreenProps<Data> {
  missingTitle: string;
  missingMessage: string;
}

/** A `QueryScreen` that leads back to the market when its resource is gone. */
export function MarketQueryScreen<Data>({
  missingTitle,
  missingMessage,
  ...screen
}: MarketQueryScreenProps<Data>) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { error } = screen.query;
  const isMissing =
    error instanceof ApiError && MISSING_STATUSES.includes(error.status);
  if (!isMissing) return <QueryScreen overline={t('title')} {...screen} />;

  return (
    <Screen overline={t('title')} title={screen.title}>
      <ScreenScroll>
        <EmptyState
          icon="magnify-remove-outline"
          hue="slate"
          title={missingTitle}
          message={missingMessage}
          action={{
            label: t('listing.browse'),
            variant: 'tinted',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
          }}
        />
      </ScreenScroll>
    </Screen>
  );
}
