const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** @type {(name: string) => string | undefined} */
const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

/** Crashlytics is built into a platform only when the operator has put its Firebase file here. */
module.exports = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };
