import { countLiveGlObjects } from './glTrace';

/** Runs in the page: tracks the timers and frame callbacks that are pending. */
export function installTimerTrace() {
  window.pendingTimers = new Set();
  const schedulers = [
    ['setTimeout', 'clearTimeout'],
    ['setInterval', 'clearInterval'],
    ['requestAnimationFrame', 'cancelAnimationFrame'],
  ];
  for (const [scheduleName, cancelName] of schedulers) {
    const schedule = window[scheduleName].bind(window);
    const cancel = window[cancelName].bind(window);
    window[scheduleName] = (callback, ...options) => {
      const id = schedule((...values) => {
        if (scheduleName !== 'setInterval') {
          window.pendingTimers.delete(`${scheduleName} ${id}`);
        }
        callback(...values);
      }, ...options);
      window.pendingTimers.add(`${scheduleName} ${id}`);
      return id;
    };
    window[cancelName] = id => {
      window.pendingTimers.delete(`${scheduleName} ${id}`);
      cancel(id);
    };
  }
}

/** What the page holds after garbage collection. It needs installGlTrace and installTimerTrace. */
export async function countResources(page) {
  const glObjectCount = await countLiveGlObjects(page);
  // The trace itself would keep every context and program alive.
  await page.evaluate(() => {
    window.glTrace.liveObjects.clear();
    window.glTrace.programs.length = 0;
  });
  const client = await page.context().newCDPSession(page);
  // DOM objects are freed by the collection after the one that frees their wrappers.
  await client.send('HeapProfiler.collectGarbage');
  await client.send('HeapProfiler.collectGarbage');
  const { nodes, jsEventListeners } = await client.send(
    'Memory.getDOMCounters',
  );
  const { usedSize } = await client.send('Runtime.getHeapUsage');
  await client.detach();
  return {
    glObjectCount,
    timerCount: await page.evaluate(() => window.pendingTimers.size),
    listenerCount: jsEventListeners,
    nodeCount: nodes,
    heapBytes: usedSize,
  };
}
