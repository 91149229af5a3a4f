/** The route modules. Both entry points share them, so the directory is named explicitly. */
export const routeContext = require.context("../app", true, /\.tsx$/);
