import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { SignInHero } from '@/components/account/SignInHero';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useProfile } from '@/hooks/useSession';
import { useTopBarPadding } from '@/hooks/useTopBarPadding';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useSessionStore } from '@/lib/store/session';

/** Keeps the button below the focused field above the keyboard. */
const BUTTON_CLEARANCE = 110;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['account', 'common']);
  const insets = useSafeAreaInsets();
  const topPadding = useTopBarPadding();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const profile = useProfile();
  const [email, setEmail] = useState(profile?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = () => setIsCodeSent(false);

  useAndroidBack(isCodeSent ? showEmailStep : undefined);
  useEffect(() => () => useSessionStore.setState({ afterSignIn: null }), []);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function returnToPreviousScreen() {
    const { afterSignIn } = useSessionStore.getState();
    navigation.goBack();
    afterSignIn?.();
  }

  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <SignInHero />
        <View
          className="-mt-6 gap-3 rounded-t-sheet bg-surface p-6"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {isCodeSent ? (
            <CodeStep
              email={email}
              onChangeEmail={showEmailStep}
              onSignedIn={returnToPreviousScreen}
            />
          ) : (
            <EmailStep
              initialEmail={email}
              isSessionExpired={profile !== null}
              onCodeSent={showCodeStep}
            />
          )}
          {!isCodeSent && !profile && (
            <>
              <Text
                variant="overline"
                color="textSecondary"
                className="pt-3 text-center"
              >
                {t('signIn.noAccountNeeded')}
              </Text>
              <View className="flex-row flex-wrap gap-2">
                <Button
                  variant="tinted"
                  isCompact
                  icon="storefront-outline"
                  label={t('common:tabs.Market')}
                  onPress={() => navigation.popTo('Tabs', { screen: 'Market' })}
                  className="grow"
                />
                <Button
                  variant="tinted"
                  isCompact
                  icon="calculator-variant-outline"
                  label={t('feedingCalculator')}
                  onPress={() => navigation.replace('FeedingCalculator')}
                  className="grow"
                />
              </View>
            </>
          )}
        </View>
      </KeyboardAwareScrollView>
      {/* The keyboard can push the white form under the status bar's white icons. */}
      {isKeyboardVisible && (
        <View
          className="absolute inset-x-0 top-0 bg-header"
          style={{ height: insets.top }}
        />
      )}
      <View className="absolute left-4" style={{ top: topPadding }}>
        <IconButton
          variant="overImage"
          icon="close"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
