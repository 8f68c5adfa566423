import { BUILT_IN_VIEWS } from "@issue-client/core/list-criteria/list-view";
import { router } from "expo-router";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";

import { useMissingContent } from "./use-missing-content";

/** Says why there are no rows, and what to do about it. */
export function ListEmpty() {
  const views = useViews();
  const scope = usePage((page) => page.bareScope);
  const searched = usePage((page) => page.refs !== null);
  const error = usePage((page) => page.error);
  const awaitsFacts = usePage((page) => page.notice !== null);
  const missing = useMissingContent();
  const more = missing ? `Not all ${missing} are synced yet, so more may turn up.` : undefined;

  if (!searched) return <Loading label="Loading issues" />;
  if (error !== null) {
    return (
      <View style={styles.error}>
        <Notice testID="query-error" tone="red" glyph={CircleAlert} message={error} />
      </View>
    );
  }
  if (scope === null) {
    return (
      <EmptyState
        glyph={SearchX}
        title="No issues match"
        message={more}
        action={{ label: "Clear filter", onPress: views.clear }}
      />
    );
  }
  if (scope === "all" || typeof scope === "number") {
    const where = scope === "all" ? "The repositories that you sync have" : "This repository has";
    return (
      <EmptyState
        glyph={Inbox}
        title={BUILT_IN_VIEWS.all.whenEmpty}
        message={missing ? "They appear here as they are synced." : `${where} none.`}
        action={{ label: "Choose repositories", onPress: () => router.push("/repositories") }}
      />
    );
  }
  const certain = !missing && !awaitsFacts;
  return (
    <EmptyState
      glyph={certain ? CheckCheck : Inbox}
      title={certain ? BUILT_IN_VIEWS[scope].whenEmpty : "Nothing so far"}
      message={more}
      action={{ label: "Show all issues", onPress: () => views.showScope("all") }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ error: { padding: theme.space.gutter } }));
