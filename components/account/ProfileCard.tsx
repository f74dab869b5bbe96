import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/useSession';

export function ProfileCard() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const profile = useProfile();
  const mark = (
    <Image
      source={require('@/assets/app-mark.png')}
      alt=""
      style={{ width: 52, height: 52, marginVertical: 4 }}
    />
  );
  return (
    <Card>
      {profile ? (
        <ListRow
          leading={mark}
          title={profile.displayName ?? t('profile.addName')}
          subtitle={profile.email}
          onPress={() => navigation.navigate('Profile')}
        />
      ) : (
        <ListRow
          leading={mark}
          title={t('common:actions.signIn')}
          subtitle={t('common:states.signedOutMessage')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
