import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SimilarIssues } from "@/components/similar/similar-issues";

import { useThreadContext } from "./thread-context";

export function ThreadEnd() {
  const { issue, repository } = useThreadContext();
  return (
    <View style={styles.end}>
      <SimilarIssues repoId={issue.repoId} number={issue.number} repoName={repository.fullName} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ end: { paddingBottom: theme.space.lg } }));
