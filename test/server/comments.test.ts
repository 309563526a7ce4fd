import { expect, test } from "vitest";
import { startCompany } from "../support/testServer";

test.each([
  ["tasks", { title: "Count aisle 4" }],
  ["issues", { title: "Oil spill", category: "safety", severity: "low" }],
])(
  "comments on %s are listed oldest first, or page by page from the latest",
  async (kind, fields) => {
    const { lead } = await startCompany();
    const path = `/${kind}/${(await lead.post(`/${kind}`, fields)).id}/comments`;
    for (const body of ["One", "Two", "Three"]) await lead.post(path, { body });
    const bodies = comments => comments.map(comment => comment.body);

    expect(bodies((await lead.get(path)).items)).toEqual(["One", "Two", "Three"]);
    expect(bodies(await lead.all(`${path}?sort=recent&limit=2`))).toEqual(["Three", "Two", "One"]);
  }
);
