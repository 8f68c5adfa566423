import { logFault } from "@issue-client/core/faults";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => logFault("drawing a screen", error), [error]);
  return (
    <Screen>
      <EmptyState
        glyph={TriangleAlert}
        title="Something went wrong"
        message={error.message}
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </Screen>
  );
}
