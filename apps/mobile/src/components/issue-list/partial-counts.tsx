import type { StyleProp, TextStyle } from "react-native";

import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useSession } from "@/state/session";

/** Stands by counts of several filters, for as long as anything that they read is not synced. */
export function PartialCounts({ style }: { style?: StyleProp<TextStyle> }) {
  const { sync } = useSession();
  const partial = useCacheValue(() => sync.missingFrom().some((content) => content !== "events"));
  if (!partial) return null;
  return (
    <Text variant="small" tone="amber" style={style}>
      Counts cover only what has synced.
    </Text>
  );
}
