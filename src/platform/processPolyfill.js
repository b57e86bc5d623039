// fiber's native build requires three.cjs, which calls process.emitWarning as it loads.
// React Native does not define it, so a release bundle would throw at launch.
process.emitWarning ??= () => {};
