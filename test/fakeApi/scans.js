export function registerScanRoutes() {}
