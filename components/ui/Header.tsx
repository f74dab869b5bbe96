import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  overline?: string;
  leading?: 'back' | 'close' | 'none';
  /** Icon buttons at the end of the title's row. */
  actions?: ReactNode;
  /** A search field, segments or readings below the title. */
  headerContent?: ReactNode;
  /** Artwork behind everything else. */
  headerBackground?: ReactNode;
}

export function Header({
  title,
  overline,
  leading = 'back',
  actions,
  headerContent,
  headerBackground,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-3 overflow-hidden bg-header px-4 pb-3"
      style={{ paddingTop: Math.max(insets.top, 8) + 4 }}
    >
      {headerBackground}
      <View className="min-h-11 flex-row items-center gap-2">
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(`actions.${leading}`)}
            onPress={navigation.goBack}
          />
        )}
        <View className={`flex-1 ${leading === 'none' ? '' : 'pl-1'}`}>
          {overline ? (
            <Text
              variant="overline"
              color="overline"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}
