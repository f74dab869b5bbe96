import type { components } from '@/lib/generated/api';

export type Schemas = components['schemas'];
export type Profile = Schemas['ProfileResponse'];
export type Language = Profile['language'];
