import { ApiError, createNetworkError } from './errors';
import type { Schemas } from './types';

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'details' in body
  );
}

/** Returns the body of a successful `request`, and throws `ApiError` for anything else. */
export async function readResponse<Data>(
  request: Promise<ApiResult<Data>>
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw createNetworkError(cause);
  });
  if (response.ok) return data as Data;
  // A proxy or a captive portal answers in another format, whatever its status.
  if (!isErrorResponse(error))
    throw createNetworkError(`status ${response.status}`);
  throw new ApiError(response.status, error.code, error.message, error.details);
}

/** Returns `parts` as the multipart body of a request. */
export function buildMultipartBody<Body>(
  parts: Record<string, string | Blob>
): NonNullable<Body> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(parts))
    formData.append(name, value);
  // OpenAPI types a file as a string. openapi-fetch sends a FormData body unchanged.
  return formData as unknown as NonNullable<Body>;
}
