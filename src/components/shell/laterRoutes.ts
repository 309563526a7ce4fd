// These run as the script arrives. Left until they are used, they would delay the first form.
import "@hookform/resolvers/zod";
import "../../../domain/schemas/taskForm";

/** Every screen. Those that are not in the web build's first script make up its second. */
export const everyRoute = require.context("../../../app", true, /\.tsx$/);

// Pages that a screen of the first script draws beside its list.
export { TaskPage } from "../tasks/TaskPage";
export { ColleaguePage } from "../team/ColleaguePage";
