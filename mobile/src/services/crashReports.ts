import * as crashlytics from '@react-native-firebase/crashlytics';
import { isFailure } from '../api/failure';

/** Without the operator's Firebase files, and on the web, Metro puts an empty module in the library's place. */
const reporter = 'getCrashlytics' in crashlytics ? crashlytics.getCrashlytics() : undefined;

/** An error's message may quote what a user typed, so only its kind and its stack frames leave the device. */
function withoutContent(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

if (reporter) {
  // The library has just installed a handler that would send the message.
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => send(withoutContent(error), fatal));
}

/** For faults of the app. A refusal or a lost connection is not one. */
export function reportError(error: unknown): void {
  if (isFailure(error)) return;
  if (reporter) crashlytics.recordError(reporter, withoutContent(error));
  else console.error(error);
}
