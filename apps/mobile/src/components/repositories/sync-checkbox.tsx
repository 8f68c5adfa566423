import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import BouncyCheckbox from "react-native-bouncy-checkbox";

import { Icon } from "@/components/ui/icon";
import { colors, theme } from "@/constants/theme";

interface SyncCheckboxProps {
  label: string;
  checked: boolean | "mixed";
  onPress: () => void;
}

export function SyncCheckbox({ label, checked, onPress }: SyncCheckboxProps) {
  const glyph = checked === "mixed" ? Minus : Check;
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      isChecked={checked !== false}
      useBuiltInState={false}
      disableText
      size={22}
      fillColor={checked ? colors.mint : colors.secondary}
      iconComponent={checked && <Icon glyph={glyph} size={14} tone="inverse" />}
      style={TARGET}
      onPress={onPress}
    />
  );
}

const { target } = theme.size;
const TARGET = { width: target, minHeight: target, justifyContent: "center" } as const;
