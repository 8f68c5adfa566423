import "react-native-get-random-values";
// Unistyles must be configured before any route creates a stylesheet.
import "./src/lib/unistyles";
import "expo-router/entry";
