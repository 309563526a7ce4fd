import type { BatchAnswers, BatchedWrite } from "../../domain/schemas/batch";
import type { Call } from "./call";

export function batchCall(writes: BatchedWrite[]): Call<BatchAnswers> {
  return { method: "POST", path: "/batch", body: { writes } };
}
