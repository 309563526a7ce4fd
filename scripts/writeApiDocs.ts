import { writeFileSync } from "node:fs";
import { apiPages } from "./apiDocs/apiPages";

void apiPages().then(pages => {
  for (const [path, text] of Object.entries(pages)) writeFileSync(path, text);
});
