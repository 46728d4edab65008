/** Named here, not left to the router, so that the dev entry points share this one route folder. */
export const routes = require.context('./app', true, /\.tsx$/)
