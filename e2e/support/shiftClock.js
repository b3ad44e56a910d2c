// Loaded into the server under test, to let days pass.
const shift = Number(process.env.SHIFT_DAYS) * 86_400_000;
const now = Date.now;

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, target) => Reflect.construct(RealDate, args.length > 0 ? args : [now() + shift], target),
  get: (RealDate, name) => (name === 'now' ? () => now() + shift : RealDate[name]),
});
