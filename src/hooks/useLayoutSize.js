import { useCallback, useState } from "react";

/** Returns `[size, handleLayout]`. `size` is null until the view has been laid out. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    // A view on a hidden screen reports a width of 0.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);

  return [size, handleLayout];
};
