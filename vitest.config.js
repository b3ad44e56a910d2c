import { defineConfig } from 'vitest/config';

const api = (engine, include) => ({
  test: {
    name: engine,
    include,
    globalSetup: `backend/test/support/${engine}.ts`,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['domain/test/*.test.ts', 'backend/test/units/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      api('embedded', ['backend/test/{api,embedded}/*.test.ts', 'mobile/test/node/*.test.ts']),
      api('postgresql', ['backend/test/{api,postgresql}/*.test.ts']),
      { test: { ...api('embedded', ['backend/test/tls/*.test.ts']).test, name: 'tls' } },
    ],
  },
});
