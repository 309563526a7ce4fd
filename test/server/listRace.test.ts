import { expect, test } from "vitest";
import { listTasks } from "../../server/tasks/list";
import { calendarIn } from "../../server/common/zones";
import { startCompany } from "../support/testServer";

test("a task that leaves the viewer's sight while its page is read is replaced, not shown", async () => {
  const { server, lead, picker, colleague } = await startCompany();
  const assign = title => lead.post("/tasks", { title, assigneeId: picker.id });
  const [leaving] = [await assign("Leaving"), await assign("Staying")];

  // The first read of whole rows is the page's, after its tasks were chosen.
  const { db } = server.context;
  let moved;
  const racing = {
    getExecutor: () => db.getExecutor(),
    selectFrom: table => db.selectFrom(table),
    async executeQuery(query) {
      if (query.sql.startsWith('select * from "tasks"')) {
        await (moved ??= lead.patch(`/tasks/${leaving.id}`, { assigneeId: colleague.id }));
      }
      return db.executeQuery(query);
    },
  };
  const viewer = { ...picker, reach: 0, calendar: calendarIn("UTC", server.now()) };
  const query = { view: "unfinished", limit: 1 } as const;
  const page = await listTasks({ ...server.context, db: racing }, viewer, query);

  expect(moved).toBeDefined();
  expect(page).toMatchObject({ items: [{ title: "Staying" }], next: null });
});
