import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useConnection';
import { useOpenNewPondForm } from '@/hooks/usePonds';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';

export function PondListEmpty() {
  const { t } = useTranslation(['ponds', 'account']);
  const navigation = useNavigation();
  const profile = useProfile();
  const hasPulled = useHasPulled();
  const isOnline = useIsOnline();
  const openNewPondForm = useOpenNewPondForm();
  if (!hasPulled && isOnline)
    return <SkeletonList count={2} imageHeight={128} />;

  return (
    <View className="gap-3">
      {profile ? (
        <EmptyState
          title={t('list.empty')}
          message={t('list.emptyMessage')}
          action={{
            label: t('list.add'),
            icon: 'plus',
            onPress: openNewPondForm,
          }}
        />
      ) : (
        <SignedOutState title={t('list.empty')} />
      )}
      <Section title={t('list.tryFirst')}>
        <ListCard>
          <ListRow
            icon="calculator-variant-outline"
            hue="orange"
            title={t('account:feedingCalculator')}
            subtitle={t('list.feedingHint')}
            onPress={() => navigation.navigate('FeedingCalculator')}
          />
          <ListRow
            icon="storefront-outline"
            title={t('list.market')}
            subtitle={t('list.marketHint')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Market' })}
          />
        </ListCard>
      </Section>
    </View>
  );
}
