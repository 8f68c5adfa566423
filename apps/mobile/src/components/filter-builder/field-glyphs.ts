import type { ConditionField } from "@issue-client/core/list-criteria/conditions";
import BookMarked from "lucide-react-native/icons/book-marked";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Clock from "lucide-react-native/icons/clock";
import MessageSquare from "lucide-react-native/icons/message-square";
import Milestone from "lucide-react-native/icons/milestone";
import Shapes from "lucide-react-native/icons/shapes";
import Tag from "lucide-react-native/icons/tag";
import TextSearch from "lucide-react-native/icons/text-search";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPen from "lucide-react-native/icons/user-pen";

import type { Glyph } from "@/components/ui/icon";

export const FIELD_GLYPHS: Record<ConditionField, Glyph> = {
  state: CircleDot,
  label: Tag,
  assignee: UserCheck,
  author: UserPen,
  repo: BookMarked,
  milestone: Milestone,
  type: Shapes,
  text: TextSearch,
  updated: Clock,
  created: CalendarPlus,
  comments: MessageSquare,
};
