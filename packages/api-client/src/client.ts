import { create, isAxiosError } from "axios";

import { createApiError, isOutage } from "./api-error";
import { useConnectionStore } from "./connection";
import { API_PREFIX } from "./operations";
import type { Method, Path, RequestOptions, ResponseBody } from "./operations";
import { recordServerTime } from "./server-time";

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiConfig {
  /** The server's origin, without `API_PREFIX`. */
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server answers 401 to the current token. */
  onUnauthorized: () => void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

const http = create({ timeout: REQUEST_TIMEOUT_MS });

let apiConfig: ApiConfig | undefined;

type SuccessListener = (method: Method, template: string) => void;

const successListeners = new Set<SuccessListener>();

/** Reports the method and path template of each successful request. Returns the unsubscriber. */
export function subscribeToRequests(listener: SuccessListener): () => void {
  successListeners.add(listener);
  return () => void successListeners.delete(listener);
}

export function configureApi(config: ApiConfig): void {
  apiConfig = config;
}

export function getApiConfig(): ApiConfig {
  if (!apiConfig) throw new Error("configureApi() must be called before the first request.");
  return apiConfig;
}

function expandPath(template: string, parameters: UntypedOptions["path"] = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

async function sendRequest<Body>(
  method: Method,
  template: string,
  { path, query, body }: UntypedOptions = {},
): Promise<Body> {
  const { baseUrl, getToken, onUnauthorized } = getApiConfig();
  const token = getToken();
  try {
    const response = await http.request<Body>({
      method,
      baseURL: baseUrl,
      url: API_PREFIX + expandPath(template, path),
      params: query,
      data: body,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    });
    recordServerTime(response.headers["x-server-time"]);
    useConnectionStore.setState({ isServerReachable: true });
    successListeners.forEach((listener) => listener(method, template));
    return response.data;
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    const error = createApiError(cause.response);
    recordServerTime(cause.response?.headers["x-server-time"]);
    useConnectionStore.setState({ isServerReachable: !isOutage(error) });
    // A late 401 for a previous session's token must not end the current session.
    if (error.status === 401 && token !== null && token === getToken()) onUnauthorized();
    throw error;
  }
}

function createMethod<M extends Method>(method: M) {
  return <P extends Path<M>>(
    template: P,
    ...[options]: OptionsArgument<RequestOptions<M, P> & UntypedOptions>
  ) => sendRequest<ResponseBody<M, P>>(method, template, options);
}

/** The HTTP client, typed from openapi.json. Resolves to the body; rejects with `ApiError`. */
export const api = {
  get: createMethod("get"),
  post: createMethod("post"),
  put: createMethod("put"),
  patch: createMethod("patch"),
  delete: createMethod("delete"),
};
