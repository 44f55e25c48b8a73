/* global afterAll */
// Redux Toolkit notifies subscribers on the next animation frame. A frame that runs after Jest has
// torn the file's environment down fails the whole run.
afterAll(() => {
  jest.useRealTimers();
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
});
