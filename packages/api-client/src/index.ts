export { ApiError, hasErrorCode, isAccessDenied } from "./api-error";
export { ApiProvider } from "./api-provider";
export { api, configureApi, getApiConfig, subscribeToRequests } from "./client";
export { useConnectionState, useConnectionStore, useIsConnected } from "./connection";
export { API_PREFIX } from "./operations";
export type { Method, Path, ResponseBody, Schemas } from "./operations";
export { clearCache, invalidateGame, queryClient } from "./query-client";
export { queryKeys } from "./query-keys";
export { getServerNow, useServerTimeStore } from "./server-time";
