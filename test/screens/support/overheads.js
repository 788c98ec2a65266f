// What jest adds to each render, and no test needs.

// React records a stack for each element, and jest asks for 100 frames.
Error.stackTraceLimit = 6;

// The preset's is a mock, which records every call.
performance.now = performance.now.getMockImplementation();

// Each use of one of its exports would go through jest's resolver again.
jest.mock('react-native', () => {
  const loaded = {};
  return new Proxy(jest.requireActual('react-native'), {
    get: (exported, name) => (loaded[name] ??= exported[name]),
  });
});
