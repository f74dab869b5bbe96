import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextSpace';
import { useTopBarPadding } from '@/hooks/useTopBarPadding';
import { ArtworkLayer } from './ArtworkLayer';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  overline?: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces leaving the screen, for the leading button. */
  onBack?(): void;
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
  onBack,
  actions,
  headerContent,
  headerBackground,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topPadding = useTopBarPadding();
  const hasLargeText = useHasLargeText();
  return (
    <FontScaleLimit>
      <View
        className="gap-3 overflow-hidden bg-header px-4 pb-3"
        style={{ paddingTop: topPadding }}
      >
        {headerBackground && <ArtworkLayer>{headerBackground}</ArtworkLayer>}
        <View className="min-h-11 flex-row items-center gap-2">
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'back' ? 'arrow-left' : 'close'}
              label={t(`actions.${leading}`)}
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <View className={`flex-1 ${leading === 'none' ? '' : 'pl-1'}`}>
            {overline ? (
              <Text
                variant="overline"
                color="overline"
                numberOfLines={hasLargeText ? 2 : 1}
              >
                {overline}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={2}
            >
              {title}
            </Text>
          </View>
          {actions}
        </View>
        {headerContent}
      </View>
    </FontScaleLimit>
  );
}
