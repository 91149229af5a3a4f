import type { Method, Path, ResponseBody } from "@stillin/api-client";
import { AxiosError } from "axios";
import type { AxiosResponse, InternalAxiosRequestConfig } from "axios";

/** The server's time at the start of each test: a Friday morning. */
export const SERVER_NOW = "2027-01-15T07:17:30Z";

export interface RecordedRequest {
  path: Record<string, string>;
  query: unknown;
  body: unknown;
  authorization: unknown;
}

interface Reply {
  status: number;
  data: unknown;
}

interface Stub {
  method: Method;
  template: string;
  createReply: (request: RecordedRequest) => Promise<Reply>;
}

type Responder<Body> = (request: RecordedRequest) => Body | Promise<Body>;

function matchPath(template: string, url = "") {
  const pattern = template.replaceAll(/\{(\w+)\}/g, "(?<$1>[^/]+)");
  const match = new RegExp(`^/api/v1${pattern}$`).exec(url);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig, template: string): RecordedRequest {
  return {
    path: matchPath(template, config.url) ?? {},
    query: config.params,
    body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
    authorization: config.headers.Authorization,
  };
}

function isMatch(config: InternalAxiosRequestConfig, method: Method, template: string) {
  return config.method === method && matchPath(template, config.url) !== null;
}

function createErrorBody(code: string, fields = {}) {
  return { error: { code, message: `Stubbed ${code}.`, fields } };
}

/** Replaces axios's transport. The latest matching stub answers; with none, the reply is a 404. */
class StubServer {
  isReachable = true;
  private stubs: Stub[] = [];
  private requests: InternalAxiosRequestConfig[] = [];
  private clockOffsetMs = 0;

  reset() {
    this.isReachable = true;
    this.stubs = [];
    this.requests = [];
    this.setTime(SERVER_NOW);
  }

  /** Sets the running clock that `X-Server-Time` reports. */
  setTime(instant: string) {
    this.clockOffsetMs = Date.parse(instant) - Date.now();
  }

  reply<M extends Method, P extends Path<M>>(method: M, template: P, body: ResponseBody<M, P>) {
    this.replyRaw(method, template, 200, body);
  }

  replyWith<M extends Method, P extends Path<M>>(
    method: M,
    template: P,
    respond: Responder<ResponseBody<M, P>>,
  ) {
    const createReply = async (request: RecordedRequest) => ({
      status: 200,
      data: await respond(request),
    });
    this.stubs.unshift({ method, template, createReply });
  }

  fail<M extends Method>(method: M, template: Path<M>, status: number, code: string, fields = {}) {
    this.replyRaw(method, template, status, createErrorBody(code, fields));
  }

  replyRaw<M extends Method>(method: M, template: Path<M>, status: number, data: unknown) {
    this.stubs.unshift({ method, template, createReply: async () => ({ status, data }) });
  }

  /** Leaves matching requests unanswered, for loading states. */
  hang<M extends Method>(method: M, template: Path<M>) {
    this.stubs.unshift({ method, template, createReply: () => new Promise(() => {}) });
  }

  getRequests<M extends Method>(method: M, template: Path<M>): RecordedRequest[] {
    return this.requests
      .filter((config) => isMatch(config, method, template))
      .map((config) => parseRequest(config, template));
  }

  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    this.requests.push(config);
    const stub = this.stubs.find(({ method, template }) => isMatch(config, method, template));
    const reply = stub
      ? await stub.createReply(parseRequest(config, stub.template))
      : { status: 404, data: createErrorBody("not_stubbed") };
    const headers = { "x-server-time": new Date(Date.now() + this.clockOffsetMs).toISOString() };
    const response = { ...reply, statusText: "", headers, config };
    if (reply.status < 400) return response;
    throw new AxiosError(`Status ${reply.status}`, undefined, config, undefined, response);
  }
}

export const server = new StubServer();
