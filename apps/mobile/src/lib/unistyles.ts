import { StyleSheet } from "react-native-unistyles";

import { theme } from "@/constants/theme";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    graphite: typeof theme;
  }
}

StyleSheet.configure({
  themes: { graphite: theme },
  settings: { initialTheme: "graphite", CSSVars: false },
});
