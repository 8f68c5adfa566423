import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function ThreadEnd() {
  return <View style={styles.end} />;
}

const styles = StyleSheet.create((theme) => ({ end: { minHeight: theme.space.lg } }));
