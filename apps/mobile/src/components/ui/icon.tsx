import type { LucideIcon } from "lucide-react-native";

import { colors, type Tone } from "@/constants/theme";

/** Import each from `lucide-react-native/icons/NAME`: the package's index adds 2.5 MB. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ glyph: Shape, size = 18, tone = "text" }: IconProps) {
  return <Shape size={size} color={colors[tone]} style={FIXED} aria-hidden />;
}

const FIXED = { flexShrink: 0 };
