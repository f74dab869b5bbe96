import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogStore } from '@/lib/store/dialog';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question of `askConfirmation`. Mounted once, at the root. */
export function Dialog() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Overlay onClose={() => dialog.resolveDialog(false)}>
      <View
        className="flex-1 items-center justify-center bg-scrim px-6"
        style={{
          paddingTop: insets.top + 16,
          paddingBottom: insets.bottom + 16,
        }}
      >
        <View
          role="alertdialog"
          className="w-full max-w-[360px] shrink gap-2 rounded-sheet bg-surface p-5"
        >
          <ScrollView contentContainerClassName="items-center gap-2 pb-3">
            <IconCircle
              name={dialog.icon}
              hue={dialog.isDestructive ? 'red' : 'blue'}
              size={64}
            />
            <Text role="heading" variant="heading" className="pt-1 text-center">
              {dialog.title}
            </Text>
            <Text color="textSecondary" className="text-center">
              {dialog.message}
            </Text>
          </ScrollView>
          <Button
            variant={dialog.isDestructive ? 'emergency' : 'primary'}
            label={dialog.confirmLabel}
            onPress={() => dialog.resolveDialog(true)}
          />
          <Button
            variant="tinted"
            label={dialog.cancelLabel ?? t('actions.cancel')}
            onPress={() => dialog.resolveDialog(false)}
          />
        </View>
      </View>
    </Overlay>
  );
}
