// A phone has one script. The web build fetches this page with its second.
export { ColleaguePage as LaterColleaguePage } from "./ColleaguePage";
