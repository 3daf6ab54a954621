export async function askForLocalNetwork(): Promise<void> {}
