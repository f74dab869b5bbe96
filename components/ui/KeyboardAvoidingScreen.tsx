import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps } from './Screen';

/** A screen whose footer stays above the keyboard while its body shrinks. */
export function KeyboardAvoidingScreen(props: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // The footer's safe-area padding is not needed above the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}
