import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

function createViewports(session) {
  const rootRef = { current: null };
  const viewsByName = new Map();

  function setViewport(name, rectangle) {
    const { viewports } = session.getState();
    if (!shallowEqual(viewports[name], rectangle)) {
      session.setState({ viewports: { ...viewports, [name]: rectangle } });
    }
  }

  // onLayout does not fire when only an ancestor moves, so any layout event measures every viewport.
  function measureViewports() {
    viewsByName.forEach((view, name) =>
      view.measureLayout(rootRef.current, (x, y, width, height) =>
        setViewport(name, width && height ? { x, y, width, height } : null),
      ),
    );
  }

  const createViewProps = name => ({
    collapsable: false,
    onLayout: measureViewports,
    ref(view) {
      if (view) {
        viewsByName.set(name, view);
      } else {
        viewsByName.delete(name);
        setViewport(name, null);
      }
    },
  });

  return {
    root: { collapsable: false, onLayout: measureViewports, ref: rootRef },
    sector: createViewProps('sector'),
    mannequin: createViewProps('mannequin'),
  };
}

/**
 * Props for three Views: `root`, which holds the canvas, and the transparent `sector` and `mannequin`,
 * whose rectangles inside the root become the session's viewports.
 */
export function useViewports(session) {
  return useMemo(() => createViewports(session), [session]);
}
