import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./store";

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Builds and compiles a query once, since that costs more than running most of them. `build` is
 * given stand-ins for the values: it may bind them, but not read them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = byDialect.get(adapter) ?? build(db, slots as Values).compile();
    byDialect.set(adapter, query);
    const parameters = query.parameters.map(bound =>
      bound instanceof Slot ? values[bound.name as keyof Values] : bound
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
