/** Browser tabs share their storage, so they take turns. Only a development page on plain HTTP has no locks. */
export const acrossWindows = async <T>(name: string, work: () => Promise<T>): Promise<T> =>
  navigator.locks ? navigator.locks.request(name, work) : work();
