import { EXAMPLES } from "@issue-client/core/query-syntax/examples";
import { Fragment } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Sheet, SheetScroll } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface ExamplesSheetProps {
  visible: boolean;
  onTake: (query: string) => void;
  onClose: () => void;
}

export function ExamplesSheet({ visible, onTake, onClose }: ExamplesSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Examples"
      subtitle="GitHub's search syntax, and more"
      size="tall"
    >
      <SheetScroll>
        {EXAMPLES.map(({ topic, examples }) => (
          <Fragment key={topic}>
            <Text
              role="heading"
              aria-level={3}
              variant="small"
              tone="secondary"
              style={styles.topic}
            >
              {topic}
            </Text>
            {examples.map(({ purpose, query }) => (
              <Touchable
                key={query}
                feedback="highlight"
                style={styles.example}
                onPress={() => {
                  onClose();
                  onTake(query);
                }}
              >
                <Text variant="label" style={styles.purpose}>
                  {purpose}
                </Text>
                <Text variant="mono" tone="blue">
                  {query}
                </Text>
              </Touchable>
            ))}
          </Fragment>
        ))}
      </SheetScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  topic: { paddingHorizontal: 14, paddingTop: theme.space.md, paddingBottom: theme.space.xs },
  example: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
  },
  purpose: { fontWeight: "500" },
}));
