import { sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type ProductCategory = Schemas['ProductResponse']['category'];

export function fetchProducts(
  category: ProductCategory | undefined,
  cursor: number
) {
  return sendRequest((api) =>
    api.GET('/products', { params: { query: { category, cursor } } })
  );
}
