import { readFileSync } from "node:fs";
import { format, resolveConfig } from "prettier";
import { describeApi } from "./describeApi";

const GUIDE = "docs/api.md";
const MARKER = "<!-- The rest is written by `npm run docs:api`. -->";

interface Shape {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
}

type Content = { content?: Record<string, { schema: Shape }> };

interface Operation {
  summary: string;
  description: string;
  parameters?: { name: string; in: string; required: boolean; schema: Shape }[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Shape> };
}

const nameIn = (reference: string): string => reference.replace(/.*\//, "");

/** Such as `title`, `priority?` (low, high). */
function fieldsOf({ properties = {}, required = [] }: Shape): string {
  return Object.entries(properties)
    .map(([name, shape]) => {
      const kind = kindOf(shape);
      return `\`${name}${required.includes(name) ? "" : "?"}\`${kind && ` (${kind})`}`;
    })
    .join(", ");
}

/** Empty for plain text, numbers and booleans, whose details are in openapi.json. */
function kindOf(shape: Shape): string {
  const { $ref, anyOf, items, properties } = shape;
  if ($ref) return nameIn($ref);
  if (anyOf) {
    const kinds = anyOf.filter(one => one.type !== "null");
    if (kinds.length === 1) return kindOf(kinds[0] ?? {});
    return kinds.map(one => kindOf(one) || one.format).join(" or ");
  }
  if (items) return kindOf(items) ? `list of ${kindOf(items)}` : "list";
  if (properties?.next && properties.items?.items)
    return `page of ${kindOf(properties.items.items)}`;
  return shape.enum?.join(", ") ?? fieldsOf(shape);
}

function callRow(path: string, method: string, operation: Operation): string[] {
  const { summary, description, parameters = [], requestBody, responses } = operation;
  const query = parameters.filter(one => one.in === "query");
  const filters = query.filter(({ name }) => !["limit", "after"].includes(name));
  const takes = Object.values(requestBody?.content ?? {})[0]?.schema ?? {
    properties: Object.fromEntries(filters.map(one => [one.name, one.schema])),
    required: filters.filter(one => one.required).map(one => one.name),
  };
  const [status, answer] = Object.entries(responses)[0] ?? [];
  const [type, body] = Object.entries(answer?.content ?? {})[0] ?? [];
  const answers = `${status} ${(body && kindOf(body.schema)) || (status === "204" ? "" : type)}`;
  return [`\`${method.toUpperCase()} ${path}\``, summary, description, fieldsOf(takes), answers];
}

/** Left unaligned, since Prettier would pad every row to the longest. */
function tableOf(heads: string[], rows: string[][]): string {
  const lines = [heads, heads.map(() => "---"), ...rows].map(row => `| ${row.join(" | ")} |`);
  return ["<!-- prettier-ignore -->", ...lines].join("\n");
}

/** Each page's path, and what it should hold. */
export async function apiPages(): Promise<Record<string, string>> {
  const whole = (await describeApi()) as OpenApi;
  // Each record comes with a twin for input, which no call takes.
  const records = Object.entries(whole.components.schemas).filter(([id]) => !id.endsWith("Input"));
  const api = {
    ...whole,
    components: { ...whole.components, schemas: Object.fromEntries(records) },
  };
  const calls = Object.entries(api.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => callRow(path, method, operation))
  );
  const guide = [
    readFileSync(GUIDE, "utf8").split(MARKER)[0] + MARKER,
    "## Calls",
    tableOf(["Call", "Does", "Who", "Takes", "Answers"], calls),
    "## Records",
    tableOf(
      ["Record", "Fields"],
      records.map(([name, shape]) => [name, fieldsOf(shape)])
    ),
  ].join("\n\n");
  // Beside a format, the validator's own pattern says the same at far greater length.
  const json = JSON.stringify(api, function (this: Shape, key, value: unknown) {
    return key === "pattern" && this.format ? undefined : value;
  });
  const style = await resolveConfig(GUIDE);
  return {
    [GUIDE]: await format(guide, { ...style, parser: "markdown" }),
    "docs/openapi.json": await format(json, { ...style, parser: "json" }),
  };
}
