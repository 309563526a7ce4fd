import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useAssignees } from "../../hooks/usePeople";
import { ActionButton } from "../ui/buttons";

function AssigneeFetch({ onFetched }: { onFetched: () => void }): null {
  const { data, fetchStatus } = useAssignees();
  useEffect(() => {
    if (data && fetchStatus === "idle") onFetched();
  }, [data, fetchStatus, onFetched]);
  return null;
}

/** Also fetches the assignees once, so that the shift's first task can be given out with no Wi-Fi. */
export function NewTaskButton(): ReactElement {
  const [fetched, setFetched] = useState(false);
  return (
    <>
      <ActionButton icon="plus" label="New task" onPress={() => router.push("/task/new")} />
      {!fetched && <AssigneeFetch onFetched={() => setFetched(true)} />}
    </>
  );
}
