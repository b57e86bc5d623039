import { useCallback, useState } from 'react';

/** Returns a View's `{ width, height }` (null until its first layout) and the `onLayout` handler that measures it. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
