import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToDiscard } from '@/hooks/useDiscardGuard';
import { FontScaleLimit, MAX_CONFINED_FONT_SCALE } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScroll } from './SheetScroll';
import { Text } from './Text';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 160;

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** Fixed content above and below the scrolling body. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Makes the sheet ask before it is dismissed. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is open, so a draft inside starts fresh. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  header,
  footer,
  isScrollable = true,
  hasChanges,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  // Undefined for a sheet that belongs to no screen.
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE)
  );

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [offset]);

  // The sheet would cover a screen that a notification or a link opens.
  useEffect(
    () => navigation?.addListener('blur', () => onClose()),
    [navigation, onClose]
  );

  async function dismissSheet() {
    if (!hasChanges || (await askToDiscard())) onClose();
  }

  return (
    <Overlay onClose={dismissSheet}>
      <Pressable
        aria-hidden
        accessible={false}
        onPress={dismissSheet}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + 24,
          pointerEvents: 'box-none',
        }}
      >
        <Animated.View
          style={{ flexShrink: 1, transform: [{ translateY: offset }] }}
        >
          <View
            className="shrink overflow-hidden rounded-t-sheet bg-surface"
            style={{ paddingBottom: Math.max(insets.bottom, 12) }}
          >
            {title ? (
              <View className="flex-row items-center pb-1 pl-4 pr-2 pt-3">
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('actions.close')}
                  onPress={() => void dismissSheet()}
                />
              </View>
            ) : null}
            <FontScaleLimit>{header}</FontScaleLimit>
            {isScrollable ? <SheetScroll>{children}</SheetScroll> : children}
            {footer && (
              <View className="flex-row gap-2 px-4 pt-2">
                <FontScaleLimit>{footer}</FontScaleLimit>
              </View>
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
