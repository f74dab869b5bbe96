import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFeedingToday } from '@/hooks/useFeedingToday';
import { useFormatter } from '@/hooks/useFormatter';
import { logPondEvent } from '@/lib/journal/writes';
import { showToast } from '@/lib/store/toast';

const IDLE_TEXTS = {
  noPlan: ['today.noPlan', 'today.noPlanHint'],
  tooCold: ['today.noFood', 'today.tooCold'],
  paused: ['today.noFood', 'today.paused'],
} as const;

/** Today's ration, with a button that logs the next feed. */
export function FeedingTodayRow({ pondId }: { pondId: string }) {
  const { t } = useTranslation('feeding');
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const feeding = useFeedingToday(pondId);
  const openPlan = () => navigation.navigate('FeedingPlan', { pondId });

  async function logFeed(amount: number) {
    if (await logPondEvent({ pondId, type: 'feeding', amount }))
      showToast(
        t('today.logged', { weight: formatQuantity('weight', amount) })
      );
  }

  if (feeding.state === 'suspended')
    return (
      <ListRow
        icon="cancel"
        title={t('suspended')}
        isDestructive
        onPress={openPlan}
      />
    );
  if (feeding.state !== 'active') {
    const [title, subtitle] = IDLE_TEXTS[feeding.state];
    return (
      <ListRow
        icon="grain"
        hue="orange"
        title={t(title)}
        subtitle={t(subtitle)}
        onPress={openPlan}
      />
    );
  }
  return (
    <ListRow
      icon="grain"
      hue="orange"
      title={t('today.progress', {
        fed: formatQuantity('weight', feeding.fedG),
        total: formatQuantity('weight', feeding.gramsPerDay),
      })}
      subtitle={t('today.feedCount', {
        count: feeding.fedCount,
        total: feeding.feedsPerDay,
      })}
      trailing={
        feeding.nextFeedG > 0 ? (
          <Button
            label={t('today.logFeed')}
            variant="tinted"
            isCompact
            onPress={() => logFeed(feeding.nextFeedG)}
          />
        ) : (
          <Icon name="check-circle" size={24} color="green" />
        )
      }
    />
  );
}
