/** A phone has the app's files installed, and its store brings new releases. */
export async function keepAppOffline() {}
