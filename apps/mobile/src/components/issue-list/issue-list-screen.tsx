import { useLocalSearchParams, useNavigation } from "expo-router";
import { useDrawerStatus, type DrawerNavigationProp } from "expo-router/drawer";
import { useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen } from "@/components/ui/screen";
import { useViews } from "@/hooks/use-views";

import { ListBody } from "./list-body";
import { ListHeader } from "./list-header";

export function IssueListScreen() {
  const covered = useDrawerStatus() === "open";
  useLinkedQuery();
  return (
    // The drawer hides what it covers from screen readers; `inert` does so for a browser's keyboard.
    <View {...{ inert: covered }} style={styles.fill}>
      <Screen>
        <ListHeader />
        <ListBody />
      </Screen>
    </View>
  );
}

/** Shows the query of `/?q=` and takes it off the address, so that the same link works twice. */
function useLinkedQuery() {
  const views = useViews();
  const navigation = useNavigation<DrawerNavigationProp<{ index: { q?: string } }>>();
  const { q } = useLocalSearchParams<{ q?: string | string[] }>();
  const query = Array.isArray(q) ? q.join(" ") : q;
  useLayoutEffect(() => {
    if (query !== undefined) views.showQuery(query);
  }, [views, query]);
  useEffect(() => {
    if (query !== undefined) navigation.setParams({ q: undefined });
  }, [navigation, query]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
