export async function listLicences(): Promise<void> {}
