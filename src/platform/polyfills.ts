// three calls process.emitWarning while it loads, and React Native's `process` has no such method.
// Entry points import this module first.
if (typeof process.emitWarning !== 'function') {
  process.emitWarning = () => undefined;
}
