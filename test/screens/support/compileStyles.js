const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

// The styles depend on the classes in every source file, so they are never cached.
exports.getCacheKey = () => randomUUID();

/** Compiles the classes as Metro does, so that tests see the styles a phone gets. */
exports.process = (_source, file, { transformerConfig: { platform } }) => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', file],
    { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' }
  );
  const styles = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  return {
    code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)})`,
  };
};
