import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditUserPage } from "../../../src/components/admin/EditUserPage";

export default function EditUserRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditUserPage key={id} id={id} />;
}
