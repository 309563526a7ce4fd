/** Every screen. Those that are not in the web build's first script make up its second. */
export const everyRoute = require.context("../../../app", true, /\.tsx$/);
