/** Makes this the only writer. A phone runs one copy of the app, so it never has to wait. */
export async function claimStorage(_onWait: () => void): Promise<void> {}

/** Whether storage is safe from being cleared to make room. A phone's always is. */
export const keepStorage = async (): Promise<boolean> => true;
