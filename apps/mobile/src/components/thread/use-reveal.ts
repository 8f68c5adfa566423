import type { Spot } from "@issue-client/core/thread/find";
import { blockRowKey, type ThreadRow } from "@issue-client/core/thread/rows";
import type { LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef } from "react";
import type { ViewInstance } from "react-native";

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

const measure = (view: ViewInstance) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );

/** Scrolls `spot` into the upper half of the list, which the keyboard leaves free. */
export function useReveal(spot: Spot | undefined, rows: ThreadRow[]) {
  const list = useRef<LegendListRef>(null);
  const frame = useRef<ViewInstance>(null);
  const spotView = useRef<ViewInstance>(null);

  const ownKey = spot && blockRowKey(spot.postKey, spot.blockKey);
  const rowKey = spot && (rows.some((row) => row.key === ownKey) ? ownKey : spot.postKey);

  useEffect(() => {
    if (!spot || !rowKey) return;
    let current = true;
    async function reveal(key: string, depth: number) {
      if (!spotView.current) await list.current?.scrollToKey({ key, animated: false });
      // Rows that were just mounted take their measured places over the next frames.
      await nextFrame();
      await nextFrame();
      if (!spotView.current || !frame.current) return;
      const [block, view] = await Promise.all([measure(spotView.current), measure(frame.current)]);
      const y = block.top + depth * block.height - view.top;
      if (!current || !list.current || (y > view.height / 10 && y < view.height / 2)) return;
      const offset = Math.max(0, list.current.getState().scroll + y - view.height / 3);
      await list.current.scrollToOffset({ offset, animated: false });
    }
    void reveal(rowKey, spot.depth);
    return () => {
      current = false;
    };
  }, [spot, rowKey]);

  return { list, frame, spotView };
}
