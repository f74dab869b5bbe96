import { sendRequest } from '@/lib/api/client';
import type { Language, Schemas } from '@/lib/api/types';
import type { operations } from '@/lib/generated/api';

export type ListingQuery = NonNullable<
  operations['search_listings']['parameters']['query']
>;

export function searchListings(query: ListingQuery) {
  return sendRequest((api) => api.GET('/listings', { params: { query } }));
}

export function fetchListing(id: string) {
  return sendRequest((api) =>
    api.GET('/listings/{id}', { params: { path: { id } } })
  );
}

export function fetchKoiListing(koiId: string) {
  const params = { path: { id: koiId } };
  return sendRequest((api) => api.GET('/koi/{id}/listing', { params }));
}

export function saveKoiListing(koiId: string, body: Schemas['ListingFields']) {
  const params = { path: { id: koiId } };
  return sendRequest((api) => api.PUT('/koi/{id}/listing', { params, body }));
}

export function closeListing(id: string, body: Schemas['ListingClosure']) {
  return sendRequest((api) =>
    api.POST('/listings/{id}/close', { params: { path: { id } }, body })
  );
}

export function reportListing(id: string, body: Schemas['ReportRequest']) {
  return sendRequest((api) =>
    api.POST('/listings/{id}/report', { params: { path: { id } }, body })
  );
}

export function fetchStorefront(slug: string) {
  return sendRequest((api) =>
    api.GET('/storefronts/{slug}', { params: { path: { slug } } })
  );
}

export function updateStorefront(body: Schemas['StorefrontUpdate']) {
  return sendRequest((api) => api.PUT('/storefront', { body }));
}

export function fetchCountryNames(language: Language) {
  return sendRequest((api) =>
    api.GET('/countries', { params: { query: { language } } })
  );
}
