import { useState, type ComponentProps } from "react";
import { RefreshControl } from "react-native";

import { colors } from "@/constants/theme";

interface PullToRefreshProps extends Omit<
  ComponentProps<typeof RefreshControl>,
  "refreshing" | "onRefresh"
> {
  /** The spinner turns until this settles. */
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. On Android the list hands it a style and its own content. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const [refreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      tintColor={colors.secondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.selected}
    />
  );
}
