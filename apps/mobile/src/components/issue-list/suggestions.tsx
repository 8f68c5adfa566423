import { withEmoji } from "@issue-client/core/markdown/emoji";
import { queryContext } from "@issue-client/core/query-syntax/context";
import { suggest } from "@issue-client/core/query-syntax/suggest";
import { useSelector } from "@legendapp/state/react";
import History from "lucide-react-native/icons/history";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type Glyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { tint } from "@/constants/theme";
import { useViews } from "@/hooks/use-views";
import { usePage } from "@/state/list-feed";
import { useSession } from "@/state/session";
import { showToast } from "@/state/toast";

interface SuggestionsProps {
  text: string;
  caret: number;
  onTake: (query: string, caret: number) => void;
  onExamples: () => void;
}

/** More than anyone scrolls through; typing narrows them. */
const MAX_COMPLETIONS = 12;
/** Enough to show that qualifiers exist, and leave the chips within reach. */
const STARTING_QUALIFIERS = 4;

/** Examples and recent searches in an empty field, and otherwise what completes the word at the caret. */
export function Suggestions({ text, caret, onTake, onExamples }: SuggestionsProps) {
  const session = useSession();
  const loaded = usePage((page) => page.refs !== null && page.launchRows === null);
  const empty = text === "";
  const betweenWords = !empty && text.charAt(caret - 1).trim() === "";
  const completions = loaded && !betweenWords ? suggest(text, caret, queryContext(session)) : [];

  return (
    <>
      {empty && <Offer label="Examples" glyph={Lightbulb} onPress={onExamples} />}
      {empty && <RecentSearches onTake={onTake} />}
      {completions.slice(0, empty ? STARTING_QUALIFIERS : MAX_COMPLETIONS).map((it, position) => (
        // By position, since each key press replaces them all.
        <Offer
          key={position}
          label={withEmoji(it.label)}
          hint={it.kind === "value" ? it.hint : undefined}
          aria-label={it.hint ? `${it.label}, ${it.hint}` : it.label}
          onPress={() => onTake(it.query, it.caret)}
        />
      ))}
      {completions.length > 0 && <View style={styles.divider} />}
    </>
  );
}

const FORGET = [{ name: "forget", label: "Remove from recent searches" }];

function RecentSearches({ onTake }: Pick<SuggestionsProps, "onTake">) {
  const { recent } = useViews();
  const queries = useSelector(() => recent.all());
  const forget = (query: string) => {
    recent.remove(query);
    showToast("Removed from recent searches");
  };
  return queries.map((query) => (
    <Offer
      key={query}
      label={query}
      glyph={History}
      aria-label={`Recent search: ${query}`}
      accessibilityActions={FORGET}
      onAccessibilityAction={() => forget(query)}
      onLongPress={() => forget(query)}
      onPress={() => onTake(query, query.length)}
    />
  ));
}

interface OfferProps extends Omit<TouchableProps, "children"> {
  label: string;
  hint?: string;
  glyph?: Glyph;
}

function Offer({ label, hint, glyph, ...props }: OfferProps) {
  return (
    <Touchable testID="suggestion" {...props}>
      <View style={styles.offer}>
        {glyph && <Icon glyph={glyph} size={13} tone="blue" />}
        <Text variant="monoStrong" tone="blue" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hint ? (
          <Text variant="mono" tone="soft" numberOfLines={1}>
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: tint(theme.colors.blue, 0.22),
    backgroundColor: tint(theme.colors.blue, 0.09),
  },
  label: { maxWidth: 220 },
  divider: { width: 1, height: 20, marginHorizontal: 2, backgroundColor: theme.colors.outline },
}));
