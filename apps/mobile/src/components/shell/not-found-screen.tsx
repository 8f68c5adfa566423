import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        glyph={Unlink}
        title="This link leads nowhere"
        action={{ label: "Show issues", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
