const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

// Libraries probe for these optional modules, and would take another code path if they existed.
const ABSENT_MODULE_NAMES = [
  'EXDevLauncher',
  'ExpoGo',
  'ExpoUpdates',
  'NativePerformanceCxx',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

/** Returns `members`, with a function that does nothing in place of every missing member. */
export function createStub(members = {}) {
  return new Proxy(members, {
    get: (target, name) =>
      name in target || name === 'then'
        ? target[name]
        : function ignoreCall() {},
  });
}

function createModuleRegistry(modules) {
  return new Proxy(modules, {
    get: (_, name) =>
      ABSENT_MODULE_NAMES.includes(name)
        ? undefined
        : createStub({
            getConstants: () => ({}),
            addListener: () => ({ remove() {} }),
            ...modules[name],
          }),
  });
}

const withConstants = constants => ({ getConstants: () => constants });

/** Creates the React Native and Expo module registries. `storedEntries` maps storage keys to text. */
export function createNativeModules({ storedEntries, onError }) {
  return {
    reactNativeModules: createModuleRegistry({
      AppState: withConstants({ initialAppState: 'active' }),
      DeviceInfo: withConstants({
        Dimensions: { window: WINDOW, screen: WINDOW },
      }),
      ExceptionsManager: { reportException: ({ message }) => onError(message) },
      NativeMicrotasksCxx: { queueMicrotask },
      NativeReactNativeFeatureFlagsCxx: {
        enableIntersectionObserverByDefault: () => false,
        enableMutationObserverByDefault: () => false,
      },
      PlatformConstants: withConstants({
        Version: 36,
        osVersion: '18.0',
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
      RNCAsyncStorage: {
        multiGet: (keys, callback) =>
          callback(
            null,
            keys.map(key => [key, storedEntries[key] ?? null]),
          ),
      },
      RNCSafeAreaContext: withConstants({
        initialWindowMetrics: WINDOW_METRICS,
      }),
      SourceCode: withConstants({ scriptURL: 'file:///index.bundle' }),
    }),
    expoModules: createModuleRegistry({
      ExponentConstants: { manifest: null },
      // There is no file system, so reading a model stays pending.
      ExpoAsset: { downloadAsync: () => new Promise(() => {}) },
    }),
  };
}
