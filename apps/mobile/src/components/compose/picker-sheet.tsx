import { withEmoji } from "@issue-client/core/markdown/emoji";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Sheet, SheetScroll, type SheetProps } from "@/components/ui/sheet";
import { SheetForm } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { useGradually } from "@/hooks/use-gradually";
import { formatCount } from "@/lib/format";
import { nameSearch } from "@/lib/name-search";

interface Option {
  name: string;
  leading?: ReactNode;
  subtitle?: string;
}

interface Choices {
  options: Option[];
  chosen: string[];
  /** Several may be chosen, so the sheet stays open until Done. */
  multiple?: boolean;
  onPick: (name: string) => void;
  onClose: () => void;
}

export function PickerSheet({
  visible,
  title,
  ...choices
}: Choices & Pick<SheetProps, "visible" | "title">) {
  return (
    <Sheet size="tall" visible={visible} title={title} onClose={choices.onClose}>
      <Picker {...choices} />
    </Sheet>
  );
}

const SHOWN_LIMIT = 50;

/** Whatever is ticked can be unticked: also what GitHub no longer offers, or lists past the limit. */
function withChosenOnTop(options: Option[], chosenFirst: string[], chosen: string[]): Option[] {
  const offered = new Map(options.map((option) => [option.name, option]));
  // An empty list may never have been downloaded.
  const subtitle = options.length > 0 ? "Not offered any more" : undefined;
  const onTop = new Set([...chosenFirst, ...chosen.filter((name) => !offered.has(name))]);
  return [
    ...[...onTop].map((name) => offered.get(name) ?? { name, subtitle }),
    ...options.filter(({ name }) => !onTop.has(name)),
  ];
}

function Picker({ options, chosen, multiple, onPick, onClose }: Choices) {
  const [query, setQuery] = useState("");
  const isFound = nameSearch(query);
  // These stay on top once unticked, so that no row moves under the finger.
  const [chosenFirst] = useState(chosen);
  const listed = multiple ? withChosenOnTop(options, chosenFirst, chosen) : options;
  const matches = listed.filter(({ name }) => isFound(name));
  const shown = useGradually(matches.slice(0, SHOWN_LIMIT), 10);

  function note() {
    if (listed.length === 0) return "There are none on this device.";
    if (matches.length === 0) return "Nothing matches.";
    const hidden = matches.length - SHOWN_LIMIT;
    return hidden > 0 ? `Search to find the other ${formatCount(hidden)}.` : "";
  }

  return (
    <>
      <SheetForm fixed>
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </SheetForm>
      <SheetScroll>
        {shown.map(({ name, leading, subtitle }) => (
          <Row
            key={name}
            role={multiple ? "checkbox" : "radio"}
            aria-checked={chosen.includes(name)}
            title={withEmoji(name)}
            subtitle={subtitle}
            leading={leading}
            trailing={chosen.includes(name) && <Icon glyph={Check} tone="mint" />}
            onPress={() => {
              onPick(name);
              if (!multiple) onClose();
            }}
          />
        ))}
        <SheetForm>
          <Text variant="small" tone="secondary">
            {note()}
          </Text>
        </SheetForm>
      </SheetScroll>
      {multiple && (
        <SheetForm fixed>
          <Button kind="primary" label="Done" onPress={onClose} />
        </SheetForm>
      )}
    </>
  );
}
