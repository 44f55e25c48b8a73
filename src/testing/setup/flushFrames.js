/* global afterAll */
// Redux Toolkit notifies subscribers on the next animation frame. The preset's frames call
// `jest.now()`, which fails the whole run once Jest has torn the file's environment down.
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 0);

afterAll(() => {
  jest.useRealTimers();
  return new Promise((resolve) => requestAnimationFrame(resolve));
});
