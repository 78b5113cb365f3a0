export function registerVaultRoutes() {}
