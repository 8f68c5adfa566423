import type { Repository } from "@issue-client/core/contract/repository";
import { issueRepositories } from "@issue-client/core/drafts/repository-choices";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Tag from "lucide-react-native/icons/tag";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useDirectoryValue } from "@/hooks/use-directory-value";
import { labelColor } from "@/lib/label-color";
import { useSession } from "@/state/session";

import { PickerSheet } from "./picker-sheet";

interface IssueOptionsProps {
  repository: Repository | undefined;
  labels: string[];
  assignees: string[];
  disabled: boolean;
  onRepository: (repoId: number) => void;
  onChange: (change: { labels: string[] } | { assignees: string[] }) => void;
}

const toggled = (names: string[], name: string) =>
  names.includes(name) ? names.filter((other) => other !== name) : [...names, name];

/** Where a new issue goes and, for those who may push there, its labels and assignees. */
export function IssueOptions({
  repository,
  labels,
  assignees,
  disabled,
  onRepository,
  onChange,
}: IssueOptionsProps) {
  const { cache, directory } = useSession();
  const [open, setOpen] = useState<"repository" | "labels" | "assignees" | null>(null);
  const repositories = issueRepositories(useCacheValue((cache) => cache.repositories()));
  const allLabels = useDirectoryValue((it) => repository && it.labels(repository.id));
  const people = useDirectoryValue((it) => repository && it.collaborators(repository.id));
  const close = () => setOpen(null);

  function openAfresh(picker: "labels" | "assignees") {
    setOpen(picker);
    if (repository) void directory.refresh(repository.id);
  }

  return (
    <View style={styles.chips}>
      <Chip
        label={repository?.fullName ?? "Choose a repository"}
        aria-label={`Repository: ${repository?.fullName ?? "none"}`}
        trailingGlyph={ChevronDown}
        disabled={disabled}
        style={styles.chip}
        onPress={() => setOpen("repository")}
      />
      {repository?.canPush && (
        <>
          <Chip
            label={withEmoji(labels.join(", ")) || "Labels"}
            aria-label={`Labels: ${withEmoji(labels.join(", ")) || "none"}`}
            glyph={Tag}
            disabled={disabled}
            style={styles.chip}
            onPress={() => openAfresh("labels")}
          />
          <Chip
            label={assignees.join(", ") || "Assignees"}
            aria-label={`Assignees: ${assignees.join(", ") || "none"}`}
            glyph={User}
            disabled={disabled}
            style={styles.chip}
            onPress={() => openAfresh("assignees")}
          />
        </>
      )}
      <PickerSheet
        title="Repository"
        visible={open === "repository"}
        onClose={close}
        options={repositories.map(({ fullName }) => ({ name: fullName }))}
        chosen={repository ? [repository.fullName] : []}
        onPick={(name) => onRepository(cache.repositoryNamed(name)!.id)}
      />
      <PickerSheet
        multiple
        title="Labels"
        visible={open === "labels"}
        onClose={close}
        options={(allLabels ?? []).map(({ name, color }) => ({
          name,
          leading: <View style={styles.dot(labelColor(color))} />,
        }))}
        chosen={labels}
        onPick={(name) => onChange({ labels: toggled(labels, name) })}
      />
      <PickerSheet
        multiple
        title="Assignees"
        visible={open === "assignees"}
        onClose={close}
        options={(people ?? []).map(({ login, avatarUrl }) => ({
          name: login,
          leading: <Avatar login={login} url={avatarUrl} />,
        }))}
        chosen={assignees}
        onPick={(name) => onChange({ assignees: toggled(assignees, name) })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.space.sm },
  chip: { maxWidth: "100%" },
  dot: (color: string) => ({ width: 12, height: 12, borderRadius: 6, backgroundColor: color }),
}));
