import { Drawer } from "expo-router/drawer";
import { useWindowDimensions } from "react-native";

import { colors, theme } from "@/constants/theme";

import { DrawerPanel } from "./drawer-panel";

export function DrawerLayout() {
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerPanel onClose={navigation.closeDrawer} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        // A swipe from the edge belongs to the system, and would fight the chips.
        swipeEnabled: false,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: {
          // The narrowest phones keep a strip to tap for closing.
          width: Math.min(theme.size.drawer, width - theme.size.target),
          borderRightWidth: 1,
          borderRightColor: colors.hairline,
          backgroundColor: colors.raised,
        },
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}
