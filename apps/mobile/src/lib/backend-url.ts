import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = 8787;

/** Undefined in a phone's release build that was made without `EXPO_PUBLIC_API_URL`. */
export function backendUrl(): string | undefined {
  const onWeb = Platform.OS === "web";
  // The backend serves the built web app, so that build never looks elsewhere.
  if (onWeb && !__DEV__) return location.origin;
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, "");
  const metroHost = onWeb ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return metroHost && `http://${metroHost}:${DEVELOPMENT_PORT}`;
}
