import { ApiError } from '@/lib/api/errors';
import { TRANSLATIONS } from '@/lib/generated/translations';
import { i18n } from './index';

/** Translates an API error code, which any namespace may define under its `errors` key. */
export function translateErrorCode(code: string): string {
  for (const namespace of Object.keys(TRANSLATIONS.en)) {
    const message: unknown = i18n.getResource(
      i18n.language,
      namespace,
      `errors.${code}`
    );
    if (typeof message === 'string') return message;
  }
  return i18n.t('errors.unknown');
}

export function translateError(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : 'unknown');
}
