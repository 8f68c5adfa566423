import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: theme.colors.selected },
  fill: (percent: number) => ({
    width: `${percent}%` as const,
    minWidth: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors.mint,
  }),
}));
