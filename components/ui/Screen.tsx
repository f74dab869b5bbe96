import type { ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from './FontScaleLimit';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

/** The bottom padding clears the home indicator and the raised centre tab. */
const BODY_CLASSES = 'gap-3 px-4 pb-12 pt-3';

export interface ScreenProps extends HeaderProps {
  /** Buttons fixed below the body, in a row. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header, the offline banner and a body, which is usually `ScreenScroll` or `ScreenList`. */
export function Screen({ footer, children, ...header }: ScreenProps) {
  return (
    <View className="flex-1 bg-background">
      <Header {...header} />
      <FontScaleLimit>
        <OfflineBanner />
      </FontScaleLimit>
      <View className="flex-1">{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border bg-surface px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

export function ScreenScroll(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={BODY_CLASSES}
      {...props}
    />
  );
}

/** A virtualised body. Items are keyed by their `id`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerClassName={BODY_CLASSES}
      {...props}
    />
  );
}
