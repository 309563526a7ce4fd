import type { ReactElement } from "react";
import { useUsualSchedule } from "../../src/components/routines/RepeatField";
import { NewWorkPage } from "../../src/components/tasks/NewTaskPage";

export default function NewRoutineRoute(): ReactElement {
  const repeat = useUsualSchedule();
  return <NewWorkPage title="New routine" draftName="routine/new" initial={{ repeat }} />;
}
