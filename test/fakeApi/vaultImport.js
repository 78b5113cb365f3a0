export function registerVaultImportRoutes() {}
