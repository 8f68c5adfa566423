import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import { findSimilar, type Similar } from "@issue-client/core/list-results/similar";
import { plainTitle } from "@issue-client/core/markdown/title";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card, Divider, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import { Row } from "@/components/ui/row";
import { openIssue, searchFor } from "@/lib/navigation";
import { useSession } from "@/state/session";

interface SimilarIssuesProps extends IssueRef {
  repoName: string;
  /** The search is costly in a large cache, so it waits until the reader is about to see this. */
  isNear: boolean;
}

/** The few items that are most like this one, and a way to the rest. Nothing while there are none. */
export function SimilarIssues({ repoId, number, repoName, isNear }: SimilarIssuesProps) {
  const session = useSession();
  const [similar, setSimilar] = useState<Similar>();
  const isDue = isNear && !similar;
  useEffect(() => {
    if (isDue) return findSimilar(session, { repoId, number }, setSimilar);
  }, [session, repoId, number, isDue]);
  if (!similar || similar.rows.length === 0) return null;

  return (
    <View testID="similar" style={styles.frame}>
      <Section label="Similar">
        <Card>
          {similar.rows.map((row, at) => {
            const { glyph, tone, text } = stateLook(row);
            return (
              <Fragment key={issueKey(row)}>
                {at > 0 && <Divider />}
                <Row
                  title={plainTitle(row.title)}
                  subtitle={`${row.repoId === repoId ? "" : row.repoName}#${row.number} · ${text}`}
                  leading={<Icon glyph={glyph} tone={tone} />}
                  onPress={() => openIssue(row)}
                />
              </Fragment>
            );
          })}
          {similar.hasMore && (
            <>
              <Divider />
              <Row
                title="More like this"
                tone="blue"
                trailing={<Icon glyph={ChevronRight} tone="secondary" />}
                onPress={() => searchFor(`similar:${repoName}#${number}`)}
              />
            </>
          )}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { paddingHorizontal: theme.space.gutter, paddingTop: theme.space.lg },
}));
