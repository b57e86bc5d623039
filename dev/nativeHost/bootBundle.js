import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { createNativeModules, createStub } from './createNativeModules';

const ERROR_LOG_LEVEL = 3;
const ROOT_TAG = 11;
const MAX_TASK_COUNT = 500;

/** A Fabric host without layout or views. It reports the props of every node that React creates. */
function createFabricHost(onCreateNode) {
  const createNode = () => ({});
  return createStub({
    createNode: (tag, viewName, rootTag, props) => {
      onCreateNode(props ?? {});
      return createNode();
    },
    cloneNode: createNode,
    cloneNodeWithNewChildren: createNode,
    cloneNodeWithNewChildrenAndProps: createNode,
    cloneNodeWithNewProps: createNode,
    createChildSet: () => [],
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
  });
}

/** Timers that only queue their callbacks, so that the caller decides how many run. */
function createTimers(tasks) {
  let lastTimerId = 0;
  const queueTask = callback => {
    lastTimerId += 1;
    tasks.set(lastTimerId, callback);
    return lastTimerId;
  };
  const cancelTask = timerId => tasks.delete(timerId);
  return {
    setTimeout: queueTask,
    setInterval: queueTask,
    requestAnimationFrame: queueTask,
    clearTimeout: cancelTask,
    clearInterval: cancelTask,
    cancelAnimationFrame: cancelTask,
  };
}

/**
 * Runs a release bundle on stub native modules, through React's Fabric renderer.
 * Returns the errors that it reported and the testID of every view that it created.
 */
export async function bootBundle(bundlePath, storedEntries = {}) {
  const errors = [];
  const testIds = [];
  const tasks = new Map();
  const { reactNativeModules, expoModules } = createNativeModules({
    storedEntries,
    onError: message => errors.push(message),
  });
  const context = vm.createContext({
    ...createTimers(tasks),
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
      NativeProps: {},
    }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    // Hermes has these built in; a bare V8 context does not.
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message, level) =>
      level >= ERROR_LOG_LEVEL && errors.push(message),
    nativeModuleProxy: reactNativeModules,
    nativeFabricUIManager: createFabricHost(
      ({ testID }) => testID && testIds.push(testID),
    ),
    expo: createStub({ modules: expoModules }),
  });
  vm.runInContext(
    'delete globalThis.WebAssembly; delete globalThis.console;',
    context,
  );
  vm.runInContext(readFileSync(bundlePath, 'utf8'), context, {
    filename: bundlePath,
  });
  if (errors.length > 0) {
    return { errors, testIds };
  }
  context.RN$AppRegistry.runApplication('main', {
    rootTag: ROOT_TAG,
    fabric: true,
  });

  for (let taskIndex = 0; taskIndex < MAX_TASK_COUNT; taskIndex++) {
    await new Promise(setImmediate);
    const [timerId, callback] = tasks.entries().next().value ?? [];
    tasks.delete(timerId);
    callback?.(performance.now());
  }
  return { errors, testIds };
}
