import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { SessionContext } from "@/state/session";

import { signIn } from "./app";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Renders one component, with no route around it, for an account that has synced this world. */
export async function renderInSession(world, element) {
  const signedIn = await signIn(world);
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <SessionContext value={signedIn.session}>
        <QueryClientProvider client={new QueryClient()}>
          <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
        </QueryClientProvider>
      </SessionContext>
    </SafeAreaInsetsContext>,
  );
  return signedIn;
}
