import type { StatusSnapshot } from "@issue-client/core/contract/service";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { Fragment } from "react";

import { Card, Divider, Section } from "@/components/ui/card";
import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { timeAgo } from "@/lib/format";

import { componentTone, INDICATOR_LOOKS, statusText } from "./status-look";
import { useServiceStatus } from "./use-service-status";

export function StatusScreen() {
  const { data, fetchedAt, error, fetching, restoring, refetch } = useServiceStatus();
  const now = useNow();
  const age = fetchedAt === undefined ? undefined : timeAgo(fetchedAt, now);
  const refresh = () => void refetch();

  return (
    <Screen>
      <Header
        title="Service Status"
        subtitle={age && `Checked ${age}`}
        right={
          <IconButton label="Refresh" glyph={RefreshCw} disabled={fetching} onPress={refresh} />
        }
      />
      <ScreenBody>
        {data && error && (
          <Notice
            glyph={CloudOff}
            message={`The status feed can’t be reached. This is from ${age}.`}
          />
        )}
        {data ? (
          <Snapshot snapshot={data} now={now} />
        ) : fetching || restoring ? (
          <Loading label="Checking GitHub’s status" />
        ) : (
          <EmptyState
            glyph={CloudOff}
            title="The status feed can’t be reached"
            message="Check your connection, then try again."
            action={{ label: "Try again", onPress: refresh }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function Snapshot({ snapshot, now }: { snapshot: StatusSnapshot; now: number }) {
  const { indicator, description, incidents, components } = snapshot;
  return (
    <>
      <Card>
        <Row title={description} trailing={<Pill dot {...INDICATOR_LOOKS[indicator]} />} />
      </Card>
      {incidents.length > 0 && (
        <Section label="Open incidents">
          {incidents.map(({ name, status, updatedAt, latestUpdate }, position) => (
            <Card key={position} padded>
              <Text variant="label">{name}</Text>
              {latestUpdate ? <Text tone="soft">{latestUpdate}</Text> : null}
              <Text variant="mono" tone="secondary">
                {statusText(status)} · updated {timeAgo(Date.parse(updatedAt), now)}
              </Text>
            </Card>
          ))}
        </Section>
      )}
      <Section label="Components">
        <Card>
          {components.map(({ name, status }, position) => (
            <Fragment key={position}>
              {position > 0 && <Divider />}
              <Row
                testID="status-component"
                title={name}
                trailing={<Pill dot text={statusText(status)} tone={componentTone(status)} />}
              />
            </Fragment>
          ))}
        </Card>
      </Section>
    </>
  );
}
