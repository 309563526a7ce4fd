import { pickBy } from "es-toolkit/object/pickBy";

/** An edit carries only what changed, so that it does not undo another administrator's. */
export function changedValues<Fields extends Record<string, unknown>>(
  wanted: Fields,
  opened: Partial<Record<keyof Fields, unknown>>
): Partial<Fields> {
  return pickBy(wanted, (value, field) => value !== opened[field]);
}
