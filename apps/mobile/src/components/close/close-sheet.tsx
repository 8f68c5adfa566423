import type { StateChange } from "@issue-client/core/actions/state-changes";
import type { Issue } from "@issue-client/core/contract/issue";

import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { Row } from "@/components/ui/row";
import { Sheet, type SheetProps } from "@/components/ui/sheet";

interface Choice {
  how: StateChange;
  title: string;
  subtitle: string;
}

const FOR_ISSUES: Choice[] = [
  { how: "completed", title: "Close as completed", subtitle: "It is fixed, done or answered" },
  { how: "not_planned", title: "Close as not planned", subtitle: "Nobody is going to work on it" },
];
const FOR_PULL_REQUESTS: Choice[] = [
  { how: "completed", title: "Close pull request", subtitle: "Its changes are not merged" },
];

interface CloseSheetProps extends Pick<SheetProps, "visible" | "onClose"> {
  issue: Issue;
  onChoose: (how: StateChange) => void;
}

export function CloseSheet({ issue, onChoose, ...sheet }: CloseSheetProps) {
  return (
    <Sheet {...sheet} title={`Close #${issue.number}?`}>
      {(issue.isPullRequest ? FOR_PULL_REQUESTS : FOR_ISSUES).map(({ how, ...texts }) => {
        const { glyph, tone } = stateLook({
          ...issue,
          state: "closed",
          stateReason: how,
          merged: false,
        });
        return (
          <Row
            key={how}
            {...texts}
            leading={<Icon glyph={glyph} tone={tone} />}
            onPress={() => onChoose(how)}
          />
        );
      })}
    </Sheet>
  );
}
