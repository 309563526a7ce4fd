import buildSerializer, { type Schema } from "fast-json-stringify";
import { once } from "es-toolkit/function";
import { z } from "zod";

/**
 * The library chooses among a union's shapes by validating the whole answer, which is slow. One
 * shape with all their fields leaves out the same things.
 */
function mergeUnion(shape: z.core.JSONSchema.BaseSchema): void {
  const options = shape.anyOf ?? shape.oneOf;
  if (!options?.every(option => option.properties)) return;
  shape.type = "object";
  shape.properties = Object.assign({}, ...options.map(option => option.properties));
  delete shape.anyOf;
  delete shape.oneOf;
}

/**
 * Writes only the fields that the schema declares, so that a row which is spread into an answer
 * cannot send a password hash. It is compiled on first use, to keep the start quick.
 */
export function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  const compile = once(() => {
    const shape = z.toJSONSchema(schema, {
      // This dialect marks a field as nullable, where the others would make a union of it.
      target: "openapi-3.0",
      override: ({ jsonSchema }) => mergeUnion(jsonSchema),
    });
    return buildSerializer(shape as Schema);
  });
  return answer => compile()(answer);
}
