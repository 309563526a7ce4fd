import type { Compilable, CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./store";

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

const MOST_SHAPES = 40;

/**
 * It is given stand-ins for the values: it may bind them, but not read them. Whatever decides the
 * text of the query goes in `shape`, as plain data. Compare a column that a partial index tests, such
 * as `stage` or `active`, with a literal: if that is bound, SQLite plans the query again each time.
 */
type Build<Values, Row, Shape> = (db: Db, values: Values, shape: Shape) => Compilable<Row>;

/** Builds and compiles a query once for each shape, since that costs more than running most of them. */
export function compiledOnce<Values extends object, Row, Shape = void>(
  build: Build<Values, Row, Shape>
): (db: Db, values: Values, shape: Shape) => CompiledQuery<Row> {
  const byDialect = new WeakMap<object, LRUCache<string, CompiledQuery<Row>>>();
  return (db, values, shape) => {
    const { adapter } = db.getExecutor();
    const known = byDialect.get(adapter) ?? new LRUCache({ max: MOST_SHAPES });
    byDialect.set(adapter, known);
    const key = JSON.stringify(shape) ?? "";
    const query = known.get(key) ?? build(db, slots as Values, shape).compile();
    known.set(key, query);
    const parameters = query.parameters.map(bound =>
      bound instanceof Slot ? values[bound.name as keyof Values] : bound
    );
    return { ...query, parameters };
  };
}

/** The same, and runs the query. */
export function prepared<Values extends object, Row, Shape = void>(
  build: Build<Values, Row, Shape>
): (db: Db, values: Values, shape: Shape) => Promise<Row[]> {
  const compile = compiledOnce(build);
  return async (db, values, shape) => (await db.executeQuery(compile(db, values, shape))).rows;
}
