export async function makeInstallable(_webDir: string): Promise<void> {}
