// Loaded into every thread of the server under test, to stand in for other systems and for a failing disk.
const fs = process.getBuiltinModule('node:fs');
const { syncBuiltinESMExports } = process.getBuiltinModule('node:module');
const { constants } = process.getBuiltinModule('node:os');

const failure = (code, syscall) => Object.assign(new Error(code), { code, syscall, errno: -constants.errno[code] });
const { fsyncSync, openSync, closeSync, promises } = fs;
const { open, rename } = promises;

// Windows: no fsync through a handle that may only read, no rename of a folder with open files, and (exFAT) no links.
const windows = Boolean(process.env.LIKE_WINDOWS);
const handles = new Map();
const readsOnly = (flags = 'r') => (typeof flags === 'number' ? (flags & 3) === 0 : flags === 'r');
fs.openSync = (path, flags, ...rest) => {
  const descriptor = openSync(path, flags, ...rest);
  handles.set(descriptor, { path: String(path), readOnly: readsOnly(flags) });
  return descriptor;
};
fs.closeSync = (descriptor) => (handles.delete(descriptor), closeSync(descriptor));
if (windows) {
  promises.link = () => Promise.reject(failure('EPERM', 'link'));
  promises.open = async (path, flags, ...rest) => {
    const handle = await open(path, flags, ...rest);
    if (readsOnly(flags)) handle.sync = () => Promise.reject(failure('EPERM', 'fsync'));
    return handle;
  };
  promises.rename = async (from, to) => {
    if ([...handles.values()].some(({ path }) => path.startsWith(`${from}/`))) throw failure('EPERM', 'rename');
    return rename(from, to);
  };
}

// A test makes the file "disk-fails" or "disk-hangs" when it wants that.
fs.fsyncSync = (descriptor) => {
  if (windows && handles.get(descriptor)?.readOnly) throw failure('EPERM', 'fsync');
  if (fs.existsSync('disk-fails')) throw failure('EIO', 'fsync');
  while (fs.existsSync('disk-hangs')) Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50);
  fsyncSync(descriptor);
};

// While the file "hurry" exists, long waits take a hundredth of their time.
const { setInterval, setTimeout } = globalThis;
const hurried = () => fs.existsSync('hurry');
globalThis.setTimeout = (run, ms, ...rest) => setTimeout(run, ms === 25_000 && hurried() ? ms / 100 : ms, ...rest);
globalThis.setInterval = (run, ms, ...rest) => {
  if (!(ms >= 5000)) return setInterval(run, ms, ...rest);
  let ticks = 0;
  return setInterval(() => (++ticks % 100 === 0 || hurried()) && run(...rest), ms / 100);
};
syncBuiltinESMExports();
