import { useLocalSearchParams } from "expo-router";

import { Screen } from "@/components/ui/screen";
import { ListContext } from "@/state/list";
import { useSideList } from "@/state/side-lists";

import { ListBody } from "./list-body";
import { ListHeader } from "./list-header";

/** The list that a tap on a name or a label opens, on top of where the reader was. */
export function SideListScreen() {
  const { q = "" } = useLocalSearchParams<{ q?: string | string[] }>();
  const list = useSideList([q].flat().join(" "));
  return (
    <ListContext value={list}>
      <Screen testID="side-list">
        <ListHeader />
        <ListBody />
      </Screen>
    </ListContext>
  );
}
