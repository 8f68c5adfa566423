import { writeBlock } from "@issue-client/core/actions/write-block";
import { draftProblems, type DraftTarget } from "@issue-client/core/drafts/draft";
import { useRef, useState, type ComponentRef } from "react";
import { View, type TextInput, type ViewInstance } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { HomeBarGap, Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { titleText } from "@/components/ui/title-text";
import { theme } from "@/constants/theme";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useCachedThread } from "@/hooks/use-cached-thread";

import { BodyInput } from "./body-input";
import { BodyPreview } from "./body-preview";
import { Dock } from "./dock";
import { EDITOR_LINE_HEIGHT } from "./editor-look";
import { IssueOptions } from "./issue-options";
import { KeyboardRow } from "./keyboard-row";
import { SendNotice } from "./send-notice";
import { SuggestionList } from "./suggestion-list";
import { UnsavedGuard } from "./unsaved-guard";
import { useDraft } from "./use-draft";
import { useEditor } from "./use-editor";
import { useSend } from "./use-send";

const TABS = [
  { value: false, label: "Write" },
  { value: true, label: "Preview" },
];

interface ComposerProps {
  target: DraftTarget;
  onRepository: (repoId: number) => void;
}

export function Composer({ target, onRepository }: ComposerProps) {
  const { repoId, issueNumber } = target;
  const isComment = issueNumber !== null;
  const repository = useCacheValue((cache) => cache.repository(repoId));
  const issue = useCachedThread(repoId, target.issueNumber)?.issue;
  const { draft, content, edit, flush, saveError } = useDraft(target);
  const { send, checking } = useSend(target);
  const editor = useEditor(repoId, content.body, (body) => edit({ body }), flush);
  const titleInput = useRef<ComponentRef<typeof TextInput>>(null);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const form = useRef<ViewInstance>(null);
  const [previewing, setPreviewing] = useState(false);
  const [refused, setRefused] = useState(false);
  const [dockHeight, setDockHeight] = useState(0);

  const sending = draft?.status === "sending";
  const repoName = repository?.fullName ?? draft?.repoName ?? "";
  const block = repository && (issue || !isComment) ? writeBlock(repository, issue) : null;
  const problems = draftProblems(target, content);
  // A field that is still empty is no fault until the user submits.
  const problemOf = (field: "title" | "body") =>
    refused || content[field].trim() ? problems[field] : undefined;
  const dockProblem = problemOf("body") ?? problems.labels ?? problems.assignees;
  const showsTools = !previewing && !sending;

  function submit() {
    const isValid = Object.keys(problems).length === 0;
    setRefused(!isValid);
    if (problems.title) titleInput.current?.focus();
    if (isValid) void send();
  }

  const reveal = (view: ViewInstance) =>
    view.measureLayout(form.current!, (_x, y) => scroller.current?.scrollTo({ y }));

  return (
    <Screen>
      <Header
        slots={2}
        title={isComment ? "Comment" : "New issue"}
        subtitle={isComment ? `${repoName}#${issueNumber}` : undefined}
        right={
          <Button
            kind="primary"
            label="Submit"
            busy={sending}
            disabled={block !== null || draft?.departure !== undefined}
            onPress={submit}
          />
        }
      />
      <View style={styles.notice}>
        <SendNotice
          draft={draft}
          saveError={saveError}
          block={block}
          checking={checking}
          onRetry={submit}
        />
      </View>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={dockHeight + EDITOR_LINE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={FILL}
      >
        <View ref={form} collapsable={false} style={styles.form}>
          {issue && (
            <Text variant="label" tone="soft" numberOfLines={2}>
              {titleText(issue.title, undefined, 15)}
            </Text>
          )}
          {!isComment && (
            <>
              <IssueOptions
                repository={repository}
                labels={content.labels}
                assignees={content.assignees}
                disabled={sending}
                onRepository={onRepository}
                onChange={edit}
              />
              <TextField
                ref={titleInput}
                label="Title"
                value={content.title}
                error={problemOf("title")}
                editable={!sending}
                onChangeText={(title) => edit({ title })}
                onBlur={flush}
              />
            </>
          )}
          <Segmented
            role="tab"
            label="Editor"
            options={TABS}
            value={previewing}
            onChange={setPreviewing}
          />
          {previewing ? (
            <BodyPreview target={target} body={content.body} onReveal={reveal} />
          ) : (
            <BodyInput
              {...editor.input}
              dockHeight={dockHeight}
              placeholder={isComment ? "Write a comment" : "Describe the issue"}
              field={{
                ...editor.focus,
                "aria-label": "Body",
                readOnly: sending,
                autoFocus: isComment,
              }}
            />
          )}
        </View>
        <HomeBarGap plus={theme.space.md} />
      </KeyboardAwareScrollView>
      {(showsTools || dockProblem) && (
        <Dock onHeight={setDockHeight}>
          {dockProblem && (
            <Text role="alert" variant="small" tone="red" style={styles.problem}>
              {dockProblem}
            </Text>
          )}
          {showsTools && editor.suggestions.length > 0 && (
            <SuggestionList
              typed={editor.typed}
              suggestions={editor.suggestions}
              onChoose={editor.onSuggestion}
            />
          )}
          {showsTools && <KeyboardRow onTool={editor.onTool} />}
        </Dock>
      )}
      <UnsavedGuard unsaved={saveError !== undefined} />
    </Screen>
  );
}

const FILL = { flexGrow: 1 };

const styles = StyleSheet.create(({ space }) => ({
  notice: { paddingHorizontal: space.gutter },
  form: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
  },
  problem: { paddingHorizontal: 14, paddingVertical: space.sm },
}));
