import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_500Medium } from "@expo-google-fonts/geist-mono/500Medium";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useSelector } from "@legendapp/state/react";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { SignInScreen } from "@/components/sign-in/sign-in-screen";
import { UnderSheets } from "@/components/ui/sheet-stack";
import { ToastHost } from "@/components/ui/toast";
import { colors } from "@/constants/theme";
import { clearImages } from "@/lib/account";
import { deviceClient } from "@/lib/device-client";

import { DoubleTapGuard } from "./double-tap-guard";
import { SignedInApp } from "./signed-in-app";

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  const client = deviceClient();
  const { session, revision } = useSelector(() => ({
    revision: client.sessionRevision$.get(),
    session: client.session(),
  }));

  // A sign-out that a kill cut short is finished at the next launch, and the core knows no images.
  useEffect(() => {
    if (!client.session()) void clearImages();
  }, [client]);

  const [fontsLoaded, fontError] = useFonts({ GeistMono_400Regular, GeistMono_500Medium });
  // A browser swaps a font in when it arrives; a phone's text keeps the one it was drawn with.
  const ready = fontsLoaded || fontError !== null || Platform.OS === "web";
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={ROOT}>
      {/* In a browser, the router's own provider reports no insets. */}
      <SafeAreaProvider>
        <KeyboardProvider>
          <DoubleTapGuard>
            <StatusBar style="light" />
            {/* Sign-in is no route, so a link that was opened first still leads where it points. */}
            {session ? (
              <SignedInApp key={revision} session={session} />
            ) : (
              <BottomSheetModalProvider>
                <UnderSheets>
                  <SignInScreen client={client} />
                </UnderSheets>
              </BottomSheetModalProvider>
            )}
            <ToastHost />
          </DoubleTapGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const ROOT = { flex: 1, backgroundColor: colors.page };
