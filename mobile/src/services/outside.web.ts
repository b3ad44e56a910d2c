/** Under `npm run dev` the page comes from Metro instead. */
export const OWN_SERVER: string | undefined = __DEV__ ? undefined : location.origin;

export async function saveCsv(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  Object.assign(document.createElement('a'), {
    download: name,
    href: URL.createObjectURL(new Blob([content], { type: 'text/csv' })),
  }).click();
}

export const openPdf = async (uri: string): Promise<void> => void window.open(uri);

/** Most desk browsers have no share sheet, and copying does the job there. */
export const shareText: ((message: string) => Promise<unknown>) | undefined = undefined;

export function askBeforeClosing(when: () => boolean): () => void {
  const ask = (event: Event): void => void (when() && event.preventDefault());
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
