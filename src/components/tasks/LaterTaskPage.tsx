// A phone has one script. The web build fetches this page with its second.
export { TaskPage as LaterTaskPage } from "./TaskPage";
