import { useLocalSearchParams } from "expo-router";

import { ComposeScreen } from "@/components/compose/compose-screen";

const toId = (text = "") => (/^[1-9]\d{0,14}$/.test(text) ? Number(text) : undefined);

export default function ComposeRoute() {
  const { repoId, number } = useLocalSearchParams<{ repoId?: string; number?: string }>();
  return <ComposeScreen repoId={toId(repoId)} issueNumber={toId(number)} />;
}
