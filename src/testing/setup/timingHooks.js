// Tests press a control in the frame in which it appears. A test of the guard itself calls
// `jest.unmock('@/components/usePressGuard')`.
jest.mock('@/components/usePressGuard', () => ({ usePressGuard: () => false }));

// Tests read a screen's cached content as soon as its heading appears.
jest.mock('@/components/useIsFirstFrame', () => ({ useIsFirstFrame: () => false }));
