import { createContext, use } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SimilarIssues } from "@/components/similar/similar-issues";

import { useThreadContext } from "./thread-context";

/** The list mounts its last row by estimated heights, which may be screens too soon. */
export const NearEndContext = createContext(false);

export function ThreadEnd() {
  const { issue, repository } = useThreadContext();
  const isNear = use(NearEndContext);
  return (
    <View style={styles.end}>
      <SimilarIssues
        repoId={issue.repoId}
        number={issue.number}
        repoName={repository.fullName}
        isNear={isNear}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ end: { paddingBottom: theme.space.lg } }));
