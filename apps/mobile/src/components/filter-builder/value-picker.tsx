import { problemOf } from "@issue-client/core/list-criteria/condition-filter";
import {
  FIELD_RULES,
  presetsOf,
  type Condition,
  type FieldRules,
} from "@issue-client/core/list-criteria/conditions";
import { valueOptions } from "@issue-client/core/list-criteria/value-options";
import Check from "lucide-react-native/icons/check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SheetForm } from "@/components/ui/sheet-form";
import { Text } from "@/components/ui/text";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { formatCount, plural } from "@/lib/format";
import { tick } from "@/lib/haptics";

import { useKnownNames } from "./use-known-names";

const INPUTS: Record<FieldRules["input"], TextFieldProps | null> = {
  choice: null,
  name: {
    label: "Search names",
    placeholder: "Search or type a name",
    hideLabel: true,
    glyph: Search,
  },
  text: { label: "Word or phrase", placeholder: "In the title, body or comments", autoFocus: true },
  date: { label: "Date", placeholder: "YYYY-MM-DD", keyboardType: "numbers-and-punctuation" },
  count: { label: "Number of comments", inputMode: "numeric" },
};

interface ValuePickerProps {
  condition: Condition;
  onChange: (value: string) => void;
  onDone: () => void;
}

export function ValuePicker({ condition, onChange, onDone }: ValuePickerProps) {
  const rules = FIELD_RULES[condition.field];
  const current = String(condition.value);
  const known = useKnownNames(rules.names);
  // Names are searched for; anything else is the value as it is typed.
  const searching = rules.input === "name";
  const isPreset = presetsOf(condition.field, condition.operator).some(
    ({ value }) => value === current,
  );
  const isWhole = searching && condition.operator !== "contains";
  const [typed, setTyped] = useState(isWhole || isPreset ? "" : current);
  const [submitted, setSubmitted] = useState(false);

  const { options, more } = valueOptions(condition, known ?? [], searching ? typed : "");
  const input = INPUTS[rules.input];
  const problem = problemOf(condition);

  function choose(value: string) {
    tick();
    onChange(value);
    onDone();
  }
  function submit() {
    if (searching && typed.trim() !== "" && options[0]) choose(options[0].value);
    else if (problem) setSubmitted(true);
    else onDone();
  }

  return (
    <>
      {input && (
        <SheetForm>
          <TextField
            {...input}
            value={typed}
            error={submitted ? problem : null}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={submit}
            onChangeText={(text) => {
              setTyped(text);
              setSubmitted(false);
              if (!searching) onChange(text);
            }}
          />
          {!searching && typed !== "" && <Button kind="primary" label="Done" onPress={submit} />}
        </SheetForm>
      )}
      {options.map(({ value, label, count }) => (
        <Row
          key={value}
          role="radio"
          aria-checked={value === current}
          aria-label={count === undefined ? label : `${label}, ${plural(count, "item")}`}
          title={label}
          selected={value === current}
          trailing={<Trailing chosen={value === current} count={count} />}
          onPress={() => choose(value)}
        />
      ))}
      {known && (more || options.length === 0) && (
        <SheetForm>
          <Text variant="small" tone="secondary">
            {more ? "Type to find the others." : "The cache has none yet. Type a name to use it."}
          </Text>
        </SheetForm>
      )}
    </>
  );
}

function Trailing({ chosen, count }: { chosen: boolean; count?: number }) {
  if (chosen) return <Icon glyph={Check} />;
  if (count === undefined) return null;
  return (
    <Text variant="mono" tone="secondary">
      {formatCount(count)}
    </Text>
  );
}
