import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useInboxBadgeCount } from '@/hooks/useInboxUpdates';
import { useRequireSignIn } from '@/hooks/useSession';

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <IconButton
      icon="email-outline"
      label={t('title')}
      badgeCount={useInboxBadgeCount()}
      onPress={() => requireSignIn(() => navigation.navigate('Inbox'))}
    />
  );
}
