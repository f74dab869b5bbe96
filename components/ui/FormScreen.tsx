import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { FieldStepper } from './FieldStepper';
import type { HeaderProps } from './Header';
import { Screen, ScreenFooter } from './Screen';

/** Room between the focused field and the footer, for the field's error. */
const FIELD_CLEARANCE = 40;

interface FormScreenProps extends HeaderProps {
  /** Omit it for a form whose result updates while typing. */
  submit?: Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>;
  /** Replaces the previous and next buttons. */
  toolbar?: ReactNode;
  /** Replaces the padding and gaps of the body. */
  bodyClassName?: string;
  children: ReactNode;
}

/** A screen that keeps the focused field, previous, next and Save above the keyboard. */
export function FormScreen({
  submit,
  toolbar,
  bodyClassName = 'gap-4 p-4',
  children,
  ...header
}: FormScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = submit || isKeyboardVisible;

  return (
    <Screen leading={submit ? 'close' : 'back'} {...header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: hasFooter ? 0 : insets.bottom }}
      >
        <View className={bodyClassName}>{children}</View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>
            {toolbar ??
              (isKeyboardVisible && (
                <FieldStepper onStep={KeyboardController.setFocusTo} />
              ))}
            {submit ? (
              <Button
                label={t('actions.save')}
                icon="check"
                className="flex-1"
                {...submit}
              />
            ) : (
              <Button
                label={t('actions.done')}
                variant="tinted"
                isCompact
                className="flex-1"
                onPress={() => KeyboardController.dismiss()}
              />
            )}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
