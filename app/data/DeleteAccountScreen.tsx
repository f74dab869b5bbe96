import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useProfile } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/navigation/routes';

const CONSEQUENCES = [
  { key: 'records', icon: 'delete-forever-outline', hue: 'red' },
  { key: 'market', icon: 'storefront-outline', hue: 'orange' },
  { key: 'devices', icon: 'power-plug-outline', hue: 'cyan' },
  { key: 'transfers', icon: 'fish', hue: 'blue' },
] as const;

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(['data', 'common']);
  const profile = useProfile();
  const isOnline = useIsOnline();
  const confirmDeletion = useDeleteAccount(profile?.email ?? '');
  if (!profile) return <MissingRecordScreen title={t('deletion.title')} />;

  return (
    <Screen
      overline={profile.email}
      title={t('deletion.title')}
      footer={
        <Button
          variant="destructive"
          icon="account-remove-outline"
          label={t('deletion.action')}
          className="flex-1"
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
      }
    >
      <ScreenScroll>
        {!isOnline && (
          <Notice
            hue="slate"
            icon="cloud-off-outline"
            title={t('common:states.needsConnection')}
            message={t('deletion.offline')}
          />
        )}
        {profile.plan === 'premium' && (
          <Notice
            hue="amber"
            icon="alert"
            title={t('deletion.premiumTitle')}
            message={t('deletion.premiumMessage')}
          />
        )}
        <Section title={t('deletion.consequences')}>
          <ListCard>
            {CONSEQUENCES.map(({ key, ...appearance }) => (
              <ListRow
                key={key}
                {...appearance}
                title={t(`deletion.${key}.title`)}
                subtitle={t(`deletion.${key}.message`)}
              />
            ))}
          </ListCard>
        </Section>
        <Button
          variant="tinted"
          icon="tray-arrow-up"
          label={t('deletion.exportFirst')}
          onPress={() => navigation.navigate('DataExport')}
        />
      </ScreenScroll>
    </Screen>
  );
}
