import * as z from 'zod';

export const STATUS_BY_FEED_ERROR = {
  invalid_parameter: 400,
  invalid_encoding: 400,
  invalid_file: 400,
  invalid_header: 400,
  future_period_end: 400,
  invalid_api_key: 401,
  unknown_path: 404,
  unknown_personnel_no: 404,
  method_not_allowed: 405,
  not_acceptable: 406,
  period_end_mismatch: 409,
  limit_exceeded: 413,
  unsupported_media_type: 415,
  internal_error: 500,
} as const;
export type FeedErrorCode = keyof typeof STATUS_BY_FEED_ERROR;

export const feedErrorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_FEED_ERROR) as FeedErrorCode[]),
    message: z.string(),
  }),
});
export type FeedErrorBody = z.infer<typeof feedErrorBodySchema>;

/** Refuses a whole request. The message is sent to the client. */
export class FeedError extends Error {
  constructor(
    readonly code: FeedErrorCode,
    message: string,
  ) {
    super(message);
  }
}
