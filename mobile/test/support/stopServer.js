const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  if (globalThis.server.kill()) await once(globalThis.server, 'exit');
  rmSync(process.env.SERVER_FOLDER, { recursive: true });
};
