import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen, ScreenBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

interface WelcomeProps {
  title: string;
  message: string;
  /** At the foot, within a thumb's reach. */
  children: ReactNode;
}

/** The frame of the screens that come before the list. */
export function Welcome({ title, message, children }: WelcomeProps) {
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.hero}>
          <Image source={require("../../../assets/mark.png")} accessibilityLabel="" style={MARK} />
          <Text role="heading" aria-level={1} variant="heading" style={styles.centered}>
            {title}
          </Text>
          <Text tone="secondary" style={styles.centered}>
            {message}
          </Text>
        </View>
        <View style={styles.foot}>{children}</View>
      </ScreenBody>
    </Screen>
  );
}

// The picture has a wide clear margin, for Android's icon masks.
const MARK = { width: 160, height: 160, marginBottom: -24 };

const styles = StyleSheet.create((theme) => ({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: theme.space.sm },
  centered: { maxWidth: 320, textAlign: "center" },
  foot: { alignSelf: "center", width: "100%", maxWidth: 420, gap: 12 },
}));
