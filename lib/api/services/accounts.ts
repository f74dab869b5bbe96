import { sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function requestSignInCode(body: Schemas['CodeRequest']) {
  return sendRequest((api) => api.POST('/auth/code', { body }));
}

export function verifySignInCode(body: Schemas['VerifyRequest']) {
  return sendRequest((api) => api.POST('/auth/verify', { body }));
}

export function revokeToken() {
  return sendRequest((api) => api.POST('/auth/logout'));
}

export function fetchProfile() {
  return sendRequest((api) => api.GET('/profile'));
}

export function updateProfile(body: Schemas['ProfileUpdate']) {
  return sendRequest((api) => api.PATCH('/profile', { body }));
}
