import type { AxiosResponse } from "axios";
import * as z from "zod";

const GATEWAY_STATUSES = new Set([502, 503, 504]);

const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
}

/** The rejection of every failed request. `message` is for logs; user text comes from `code`. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  /** The server's error code, or `unreachable` or `unexpected` if the response carried none. */
  readonly code: string;
  /** Undefined if no response arrived. */
  readonly status: number | undefined;
  /** Details of invalid input, keyed by request field name. */
  readonly fields: Record<string, string>;

  constructor({ code, message, status, fields }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }
}

/** Converts an error response, or the absence of a response, to an `ApiError`. */
export function createApiError(response: AxiosResponse<unknown> | undefined): ApiError {
  if (!response) {
    return new ApiError({ code: "unreachable", message: "The request received no response." });
  }
  const { status } = response;
  const body = errorBodySchema.safeParse(response.data);
  if (body.success) {
    return new ApiError({ ...body.data.error, status });
  }
  return new ApiError({
    code: GATEWAY_STATUSES.has(status) ? "unreachable" : "unexpected",
    message: `The response with status ${status} has no error body.`,
    status,
  });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for 403 and 404, after which cached data for the resource must not be shown. */
export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** True if the API can serve no request: it is out of reach, or its database is. */
export function isOutage({ code }: ApiError): boolean {
  return code === "unreachable" || code === "service_unavailable";
}

/** True if repeating the same request may succeed: no response, or a 5xx status. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
