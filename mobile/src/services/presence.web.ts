// Over HTTP/1.1 a browser opens six connections to a server. So of the hidden tabs, only one keeps its streams.
let keepsWatch = false;
void navigator.locks?.request('watch', () => {
  keepsWatch = true;
  window.dispatchEvent(new Event('visibilitychange'));
  return new Promise(() => {});
});

export function watchPresence(listener: (present: boolean) => void): () => void {
  const wanted = (): boolean => keepsWatch || !document.hidden;
  let present = wanted();
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('visibilitychange', () => present !== wanted() && listener((present = wanted())), { signal });
  for (const change of ['online', 'offline']) window.addEventListener(change, () => listener(present), { signal });
  listener(present);
  return () => watching.abort();
}
