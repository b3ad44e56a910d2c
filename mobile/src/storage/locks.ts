/** A phone runs one copy of the app, so there is nobody to wait for. */
export const acrossWindows = <T>(_name: string, work: () => Promise<T>): Promise<T> => work();
