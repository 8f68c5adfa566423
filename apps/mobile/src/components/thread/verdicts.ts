import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileDiff from "lucide-react-native/icons/file-diff";

import type { StateLook } from "@/components/ui/issue-state";

export const VERDICTS = {
  approved: { text: "Approved", glyph: Check, tone: "mint" },
  changes_requested: { text: "Changes requested", glyph: FileDiff, tone: "red" },
  dismissed: { text: "Dismissed", glyph: EyeOff, tone: "soft" },
} satisfies Record<string, StateLook>;
