import type { components, paths } from "./generated/schema";

export const API_PREFIX = "/api/v1";

export type Schemas = components["schemas"];

export type Method = "get" | "post" | "put" | "patch" | "delete";

type Routes = {
  [P in keyof paths as P extends `${typeof API_PREFIX}${infer Route}` ? Route : never]: paths[P];
};

/** The path templates, without `API_PREFIX`, that accept method `M`. */
export type Path<M extends Method> = {
  [P in keyof Routes]: Routes[P][M] extends { responses: unknown } ? P : never;
}[keyof Routes];

type Operation<M extends Method, P extends Path<M>> = Routes[P][M];

type JsonContent<Body> = { content: { "application/json": Body } };

type BodyOption<Op> = Op extends { requestBody?: never }
  ? { body?: never }
  : Op extends { requestBody?: JsonContent<infer Body> }
    ? { body: Body }
    : never;

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, "header" | "cookie">
  : never;

type SuccessBody<Responses> = {
  [Status in keyof Responses & (200 | 201 | 202 | 204)]: Responses[Status] extends {
    content: infer Content;
  }
    ? Content[keyof Content]
    : void;
}[keyof Responses & (200 | 201 | 202 | 204)];

/** `path`, `query` and `body`, each required exactly when the operation requires it. */
export type RequestOptions<M extends Method, P extends Path<M>> = BodyOption<Operation<M, P>> &
  ParameterOptions<Operation<M, P>>;

export type RequestBody<M extends Method, P extends Path<M>> =
  BodyOption<Operation<M, P>> extends { body: infer Body } ? Body : undefined;

export type ResponseBody<M extends Method, P extends Path<M>> =
  Operation<M, P> extends { responses: infer Responses } ? SuccessBody<Responses> : never;
