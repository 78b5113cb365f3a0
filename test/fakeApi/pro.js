export function registerProRoutes() {}
