/** `Promise.all` for the properties of an object. */
export async function gather<T extends object>(parts: T): Promise<{ [K in keyof T]: Awaited<T[K]> }> {
  return Object.fromEntries(await Promise.all(Object.entries(parts).map(async ([key, part]) => [key, await part])));
}
