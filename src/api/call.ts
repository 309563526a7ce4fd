import type { Topic } from "../../domain/live";
import type { ServerCall } from "./http";

/** A request that carries the type of its answer. */
export interface Call<Answer = void> extends ServerCall {
  /** Never set. It exists only for the compiler. */
  readonly answer?: Answer;
}

/** Resolves with the server's answer, or throws a ServerError. */
export type Send = <Answer>(call: Call<Answer>) => Promise<Answer>;

export type ReadKey = readonly [topic: Topic, name: string, args: Record<string, string>];

/** A GET whose answer can be cached under `key`. */
export interface ReadCall<Answer> extends Call<Answer> {
  key: ReadKey;
}

export interface ReadDefinition<Answer, Args> {
  (args: Args): ReadCall<Answer>;
  /** How the key begins, whatever the arguments are. */
  keyPrefix: readonly [topic: Topic, name: string];
}

export interface ById {
  id: string;
}

/** Leaves out empty values, and joins lists with commas. */
export function queryParams(args: object): Record<string, string> {
  const given = Object.entries(args)
    .map(([name, value]) => [name, String(value ?? "").trim()])
    .filter(([, text]) => text !== "");
  return Object.fromEntries(given);
}

export function withParams<Answer>(call: Call<Answer>, args: object): Call<Answer> {
  return { ...call, params: { ...call.params, ...queryParams(args) } };
}

/**
 * Defines a GET that is fetched again whenever `topic` changes. The argument `id` fills `:id` in
 * the path, and the others become the query. `name` must be unique within its topic.
 */
export function defineRead<Answer, Args extends object | void = void>(
  topic: Topic,
  name: string,
  path: string
): ReadDefinition<Answer, Args> {
  function read(args: Args): ReadCall<Answer> {
    const given = queryParams(args ?? {});
    const { id = "", ...params } = given;
    return { key: [topic, name, given], path: path.replace(":id", encodeURIComponent(id)), params };
  }
  return Object.assign(read, { keyPrefix: [topic, name] as const });
}
