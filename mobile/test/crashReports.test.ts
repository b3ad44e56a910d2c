test('crashes and reported errors reach Crashlytics with their frames and without their words', () => {
  const sent = [];
  let handler = (error) => sent.push(error);
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => ({}),
    recordError: (_reporter, error) => sent.push(error),
  }));
  const { reportError } = require('../src/services/crashReports');

  const error = new TypeError('Cannot read “AB 123 C”\n    at the ring road');
  reportError(error);
  handler(error, true);
  reportError({ status: 400, code: 'invalid', message: 'AB 123 C' });
  expect(sent.map(({ message }) => message)).toEqual(['TypeError', 'TypeError']);
  for (const { stack } of sent) {
    expect(stack).toContain('crashReports.test');
    expect(stack).not.toMatch(/AB 123 C|ring road/);
  }
});
