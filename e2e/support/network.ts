export const isApi = (url) => url.protocol === 'http:' && !url.pathname.startsWith('/app');

export const pathOf = (request) => request.url().replace(/^http:\/\/[^/]+/, '');

const CONDITIONS = {
  up: (route) => route.continue(),
  offline: (route) => route.abort(),
  failing: (route) => route.fulfill({ status: 503, json: { code: 'down', message: 'The server is busy.' } }),
};

/**
 * Puts the line to the API in a test's hands. The function that it gives sets a condition, for the addresses that
 * match or for all. A `slow` call waits for the next condition.
 */
export async function controlNetwork({ page }) {
  const waiting = [];
  let conditionOf = (_path) => 'up';
  async function answer(route) {
    const condition = conditionOf(pathOf(route.request()));
    if (condition === 'slow') waiting.push(route);
    else await CONDITIONS[condition](route);
  }
  await page.route(isApi, answer);
  return async (condition, matches = (_path) => true) => {
    conditionOf = (path) => (matches(path) ? condition : 'up');
    await Promise.all(waiting.splice(0).map(answer));
  };
}

/** Gives a function that loads an address as a device with no saved answers would. */
export async function forgetful({ page, goTo }) {
  // Done as the next page starts, since the one before may save until the moment that it goes.
  await page.addInitScript(() => {
    if (!sessionStorage.forget) return;
    sessionStorage.clear();
    for (const key of Object.keys(localStorage)) if (key.startsWith('cache:')) localStorage.removeItem(key);
  });
  return (path) => page.evaluate(() => (sessionStorage.forget = true)).then(() => goTo(path));
}

export const savedOnDevice = ({ page }, paths) =>
  page.waitForFunction((all) => all.every((path) => Object.values(localStorage).join().includes(`"${path}"`)), paths);
