import { BackHandler } from "react-native";

/** Gives Android's back button to `onPress` alone. Returns what gives it back. */
export function takeBackKey(onPress: () => void): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => listener.remove();
}
