/** A browser loads each route when it is opened, in step with `asyncRoutes` in app.config.ts. */
export const routes = require.context('./app', true, /\.tsx$/, 'lazy');
