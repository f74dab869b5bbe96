import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** What a guest sees in place of a feature that needs an account. */
export function SignedOutState({
  title,
  message,
}: {
  title?: string;
  message?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={title ?? t('states.signedOut')}
      message={message ?? t('states.signedOutMessage')}
      action={{
        label: t('actions.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
