/** A browser runs nothing for a closed tab. */
export const startBackgroundFetch = async (): Promise<void> => {};
