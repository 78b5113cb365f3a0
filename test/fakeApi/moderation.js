export function registerModerationRoutes() {}
