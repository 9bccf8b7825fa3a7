export async function bundlePanoramaPage(): Promise<void> {}

export async function writeScriptHashes(_webDir: string): Promise<void> {}
