// Loaded into every thread of the server under test. It adds a byte to the file "fsyncs" for each one.
const fs = process.getBuiltinModule('node:fs');

const { fsyncSync } = fs;
fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  fs.appendFileSync('fsyncs', '.');
};
