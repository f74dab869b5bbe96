import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useProducts } from '@/hooks/useProducts';
import type { ProductCategory } from '@/lib/api/services/products';
import { CATEGORY_STYLES, ProductCard } from './ProductCard';
const CATEGORIES = Object.keys(CATEGORY_STYLES) as ProductCategory[];

export function ShopCatalogue({ onShowListings }: { onShowListings(): void }) {
  const { t } = useTranslation('market');
  const [category, setCategory] = useState<ProductCategory>();
  const showAll = () => setCategory(undefined);
  return (
    <PagedList
      query={useProducts(category)}
      skeleton={
        <SkeletonCards>
          <SkeletonRow leadingClassName="h-20 w-20 rounded-control" />
        </SkeletonCards>
      }
      ListHeaderComponent={
        <ChipRow>
          <Chip
            label={t('shop.all')}
            isSelected={!category}
            onPress={showAll}
          />
          {CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={t(`shop.${value}`)}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipRow>
      }
      renderItem={({ item }) => <ProductCard product={item} />}
      emptyState={
        <EmptyState
          icon="shopping-outline"
          hue="orange"
          title={t('shop.emptyTitle')}
          message={t('shop.emptyMessage')}
          action={{
            variant: 'tinted',
            label: t(category ? 'shop.showAll' : 'shop.emptyAction'),
            onPress: category ? showAll : onShowListings,
          }}
        />
      }
    />
  );
}
