import { randomUUID } from "node:crypto";

const NUMBERS = [0, -1, 1.5, 7, 200, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];
const TEXTS = [
  ...["", " ", "0", "-1", "1e400", "null", "true", "none", "inactive", "open,done", ","],
  ...[
    "\u0000",
    "a\u0000b",
    "\ud83d",
    "🧹".repeat(120),
    "\ufdfa".repeat(80),
    "İß",
    "\u202e",
    "\u0301",
  ],
  ...["%", "_", "\\", "'", '"', '"a" OR *', "$1", "?", "<b>", "../..", "__proto__", "a\r\nb"],
  ...["x".repeat(121), "x".repeat(5000), "a@b", "sweep"],
];
const TIMES = [
  ...["2027-03-10T12:00:00Z", "2027-03-28T01:30:00+01:00", "1900-01-01T00:00:00+23:59"],
  ...["2999-12-31T23:59:59.999999999-23:59", "2027-02-30T00:00:00Z", "0000-01-01T00:00:00Z"],
];
const ODDITIES = [...NUMBERS, ...TEXTS, ...TIMES, null, true, [], [[]], {}, { length: 1 }];

/**
 * Makes values from a JSON Schema: mostly valid, so that they get past validation, with something
 * odd here and there. `known` gives real values for a field, by its name.
 */
export function fuzzer(roll, known) {
  function cursor() {
    const part = () => roll.pick(roll.chance(50) ? NUMBERS : ODDITIES);
    const parts = Array.from({ length: roll.between(1, 4) }, part);
    return Buffer.from(JSON.stringify(parts)).toString("base64url");
  }

  function text({ format }, name) {
    if (["after", "since"].includes(name)) return cursor();
    if (format === "uuid") return randomUUID();
    if (format === "date-time") return roll.pick(TIMES);
    if (name === "email") return `person${roll.between(1, 1e6)}@example.test`;
    return roll.chance(30) ? roll.pick(TEXTS) : `Pallet ${roll.between(1, 1e6)}`;
  }

  return function make(schema, name = "") {
    if (roll.chance(name ? 7 : 2)) return roll.pick(ODDITIES);
    const real = known(name);
    if (real?.length && roll.chance(75)) return roll.pick(real);
    if (schema.anyOf) return make(roll.pick(schema.anyOf), name);
    if (schema.enum) return roll.pick(schema.enum);
    if ("const" in schema) return schema.const;
    const { type, properties = {}, required = [], items, minimum = 1, maximum = 6 } = schema;
    if (type === "null") return null;
    if (type === "boolean") return roll.chance(50);
    if (type === "integer" || type === "number") return roll.between(minimum, maximum);
    if (type === "array")
      return Array.from({ length: roll.between(0, 3) }, () => make(items, name));
    if (type !== "object") return text(schema, name);
    const names = Object.keys(properties).filter(key =>
      roll.chance(required.includes(key) ? 97 : 30)
    );
    return Object.fromEntries(names.map(key => [key, make(properties[key], key)]));
  };
}
