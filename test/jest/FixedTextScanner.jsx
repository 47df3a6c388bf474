import { useEffect, useEffectEvent } from "react";

const box = { x: 0.1, y: 0.1, width: 0.5, height: 0.05 };
const row = (name, price) => ({ name, price, box, doubts: { name: false, price: false }, alternatives: [] });

/** The test version of the `TextScanner` interface, which reads the same rows in any picture. */
export function TextScanner({ onResult }) {
  const finish = useEffectEvent(() =>
    onResult({ rows: [row("新刊", 500), row("既刊", 300)], lines: [{ text: "ペーパー 無配", price: 0, box }] }),
  );
  useEffect(() => finish(), []);
  return null;
}
