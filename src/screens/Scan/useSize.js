import { useState } from "react";

/** `[size, onLayout]` for a view. The size is null until it has been laid out. A hidden tab keeps its last size. */
export function useSize() {
  const [size, setSize] = useState(null);
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
