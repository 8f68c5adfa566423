import { use, useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from "react";
import { View, type ViewInstance } from "react-native";

import { RevealSidewaysContext } from "./sideways";

/** No size at all would leave the text engines of the phones to choose one. */
const SIZE = { width: 0.1, height: 12 };

/**
 * Stands in the line after the current match, and has its table or code scrolled to it. A phone
 * cannot measure a stretch of text, but it can measure a view in it.
 */
export function MatchMarker({ ref }: { ref?: Ref<ViewInstance> }) {
  const view = useRef<ViewInstance>(null);
  const reveal = useEffectEvent(use(RevealSidewaysContext));
  useImperativeHandle(ref, () => view.current!);
  useEffect(() => reveal(view.current!), []);
  return <View ref={view} aria-hidden collapsable={false} style={SIZE} />;
}
