import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useCardLookup } from '@/hooks/useStudioCards';
import { useVarietyName } from '@/hooks/useVarietyName';
import { hasErrorCode } from '@/lib/api/errors';
import type { ScreenProps } from '@/lib/navigation/routes';

/** Redirects to the keeper's own koi, and describes a card of anybody else. */
export function CardLookupScreen({
  route,
  navigation,
}: ScreenProps<'CardLookup'>) {
  const { t } = useTranslation('studio');
  const getVarietyName = useVarietyName();
  const { code } = route.params;
  const lookup = useCardLookup(code);
  const koiId = lookup.data?.koiId;

  useEffect(() => {
    if (koiId) navigation.replace('KoiDetail', { koiId });
  }, [koiId, navigation]);

  return (
    <Screen overline={t('card.number', { code })} title={t('card.title')}>
      <ScreenScroll>
        {hasErrorCode(lookup.error, 'notFound') ? (
          <EmptyState
            icon="qrcode-remove"
            hue="slate"
            title={t('lookup.missing')}
            message={t('lookup.missingMessage')}
            action={{
              variant: 'tinted',
              label: t('lookup.scanAgain'),
              onPress: () => navigation.replace('ScanCard'),
            }}
          />
        ) : (
          <QueryContent query={lookup}>
            {({ name, variety, pageUrl }) =>
              !koiId && (
                <EmptyState
                  icon="card-account-details-star-outline"
                  title={name}
                  message={t('lookup.otherKeeper', {
                    variety: getVarietyName(variety),
                  })}
                  action={{
                    icon: 'open-in-new',
                    label: t('page.open'),
                    onPress: () => Linking.openURL(pageUrl),
                  }}
                />
              )
            }
          </QueryContent>
        )}
      </ScreenScroll>
    </Screen>
  );
}
