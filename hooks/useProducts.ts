import { useInfiniteQuery } from '@tanstack/react-query';
import {
  fetchProducts,
  type ProductCategory,
} from '@/lib/api/services/products';

export function useProducts(category: ProductCategory | undefined) {
  return useInfiniteQuery({
    queryKey: ['products', category],
    queryFn: ({ pageParam }) => fetchProducts(category, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.products),
  });
}
