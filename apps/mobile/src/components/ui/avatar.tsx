import { Image } from "expo-image";
import { Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface AvatarProps {
  login: string;
  url: string | null;
  size?: number;
}

/** The initial shows until the picture loads, and offline. The name belongs in text beside it. */
export function Avatar({ login, url, size = 24 }: AvatarProps) {
  return (
    <View aria-hidden style={styles.disc(size)}>
      <Text allowFontScaling={false} style={styles.initial(size)}>
        {login.charAt(0).toUpperCase()}
      </Text>
      {url && <Image source={url} recyclingKey={url} accessibilityLabel="" style={COVER} />}
    </View>
  );
}

const COVER = { position: "absolute", width: "100%", height: "100%" } as const;

const styles = StyleSheet.create((theme) => ({
  disc: (size: number) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.selected,
  }),
  initial: (size: number) => ({ fontSize: size / 2, fontWeight: "600", color: theme.colors.soft }),
}));
