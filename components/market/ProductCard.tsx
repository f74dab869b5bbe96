import { Image } from 'expo-image';
import { Linking, Pressable, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMarketText } from '@/hooks/useMarketText';
import { usePressHandler } from '@/hooks/usePressHandler';
import type { Schemas } from '@/lib/api/types';

export const CATEGORY_STYLES = {
  food: { icon: 'grain', hue: 'orange' },
  testKits: { icon: 'flask-outline', hue: 'purple' },
  care: { icon: 'water-plus-outline', hue: 'teal' },
  equipment: { icon: 'pump', hue: 'blue' },
} as const;

export function ProductCard({
  product,
}: {
  product: Schemas['ProductResponse'];
}) {
  const { formatPrice } = useMarketText();
  const { handlePress } = usePressHandler(() => Linking.openURL(product.url));
  const { icon, hue } = CATEGORY_STYLES[product.category];
  const { price, currency } = product;
  return (
    <Pressable role="link" onPress={handlePress} className="active:opacity-80">
      <Card className="flex-row gap-3 p-3">
        <View
          className={`h-20 w-20 items-center justify-center overflow-hidden rounded-control bg-${hue}Tint`}
        >
          <Icon name={icon} size={36} color={hue} />
          {product.imageUrl && (
            <Image
              source={{ uri: product.imageUrl }}
              alt=""
              accessible={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          {product.brand && (
            <Text variant="overline" color="textSecondary">
              {product.brand}
            </Text>
          )}
          <Text variant="strong">{product.name}</Text>
          {product.description && (
            <Text variant="small" color="textSecondary" numberOfLines={3}>
              {product.description}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-1">
            {price !== null && currency && (
              <Text variant="heading">{formatPrice(price, currency)}</Text>
            )}
            <View className="shrink flex-row items-center gap-1">
              <Text variant="label" color="link" className="shrink">
                {new URL(product.url).hostname.replace(/^www\./, '')}
              </Text>
              <Icon name="open-in-new" size={16} color="link" />
            </View>
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
