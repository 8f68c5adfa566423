import { messageOf } from "@issue-client/core/api/error";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { SheetForm } from "@/components/ui/sheet-form";
import { TextField } from "@/components/ui/text-field";

interface NameFormProps {
  initialName: string;
  submitLabel: (name: string) => string;
  /** What it throws is shown beside the field. */
  onSubmit: (name: string) => void;
}

export function NameForm({ initialName, submitLabel, onSubmit }: NameFormProps) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function submit() {
    try {
      onSubmit(name);
    } catch (refusal) {
      setError(messageOf(refusal));
    }
  }

  return (
    <SheetForm>
      <TextField
        label="Name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
      <Button kind="primary" label={submitLabel(name)} onPress={submit} />
    </SheetForm>
  );
}
