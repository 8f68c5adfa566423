import { useEffect, useState } from "react";

const FRAMES = 4;

/** Hands out `items` a few per frame at first, so that a screenful of rows does not delay a tap. */
export function useGradually<Item>(items: Item[], perFrame: number): Item[] {
  const [frame, setFrame] = useState(1);
  useEffect(() => {
    if (frame > FRAMES) return;
    const request = requestAnimationFrame(() => setFrame(frame + 1));
    return () => cancelAnimationFrame(request);
  }, [frame]);
  return frame > FRAMES ? items : items.slice(0, frame * perFrame);
}
