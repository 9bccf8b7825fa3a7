/**
 * The mode must match the router's. `asyncRoutes` in app.config.ts makes an export lazy, but Expo's development server
 * ignores that setting for a single-page app.
 */
export const routes = __DEV__
  ? require.context('./app', true, /\.tsx$/)
  : require.context('./app', true, /\.tsx$/, 'lazy');
