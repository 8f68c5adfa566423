import { createContext, use, useEffect, useRef, useState } from "react";
import type { ComponentRef, ReactNode } from "react";
import { ScrollView, View, type ViewInstance } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { EdgeFade } from "./edge-fade";

type Scroller = ComponentRef<typeof ScrollView>;

interface Group {
  x: number;
  members: Set<Scroller>;
  leader?: Scroller;
  ledAt: number;
}

/** How long after the leader moved the others' scroll events are taken for echoes. */
const ECHO_MS = 150;
/** How far across a match ends once it is scrolled to, which leaves room for its start. */
const MATCH_END = 0.8;
const groups = new WeakMap<object, Group>();

function groupOf(whole: object): Group {
  const group = groups.get(whole) ?? { x: 0, members: new Set(), ledAt: 0 };
  groups.set(whole, group);
  return group;
}

function lead(group: Group, leader: Scroller | null, x: number): void {
  const isEcho = leader !== group.leader && Date.now() - group.ledAt < ECHO_MS;
  if (!leader || isEcho || x === group.x) return;
  Object.assign(group, { x, leader, ledAt: Date.now() });
  for (const member of group.members)
    if (member !== leader) member.scrollTo({ x, animated: false });
}

function moveAll(group: Group, x: number): void {
  Object.assign(group, { x, leader: undefined, ledAt: Date.now() });
  for (const member of group.members) member.scrollTo({ x, animated: false });
}

/** Scrolls whatever goes on sideways around a view until the view's right edge shows. */
export const RevealSidewaysContext = createContext<(view: ViewInstance) => void>(() => {});

interface SidewaysProps {
  /** What this is a piece of. All its pieces scroll as one. */
  whole: object;
  /** Only the last piece shows the indicator. */
  isLast: boolean;
  /** The colour into which the content fades at an edge that it goes on beyond. */
  ground: string;
  /** An arrow points there too, since a fade over the gap between two columns shows nothing. */
  hasArrows?: boolean;
  children: ReactNode;
}

export function Sideways({ whole, isLast, ground, hasArrows, children }: SidewaysProps) {
  const scroller = useRef<Scroller>(null);
  const frame = useRef<ViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const revealInOuter = use(RevealSidewaysContext);
  const widths = useRef({ frame: 0, content: 0 });
  const [goesLeft, setGoesLeft] = useState(false);
  const [goesRight, setGoesRight] = useState(false);

  useEffect(() => {
    const member = scroller.current!;
    const { members, x } = groupOf(whole);
    members.add(member);
    // Scrolling a new piece would force a layout for nothing.
    if (widths.current.content > 0) member.scrollTo({ x, animated: false });
    return () => void members.delete(member);
  }, [whole]);

  function showEdges(x = groupOf(whole).x) {
    const hidden = widths.current.frame && widths.current.content - widths.current.frame;
    setGoesLeft(x > 1 && hidden > 1);
    setGoesRight(hidden - x > 1);
  }

  function reveal(view: ViewInstance) {
    frame.current?.measure((_x, _y, room) => {
      if (!content.current || !frame.current) return;
      view.measureLayout(content.current, (left, _top, width) => {
        moveAll(groupOf(whole), Math.max(0, left + width - MATCH_END * room));
      });
      revealInOuter(frame.current);
    });
  }

  return (
    <View
      ref={frame}
      onLayout={({ nativeEvent }) => {
        widths.current.frame = nativeEvent.layout.width;
        showEdges();
      }}
      style={styles.frame}
    >
      <ScrollView
        ref={scroller}
        horizontal
        nestedScrollEnabled
        tabIndex={0}
        indicatorStyle="white"
        showsHorizontalScrollIndicator={isLast}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          lead(groupOf(whole), scroller.current, contentOffset.x);
          showEdges(contentOffset.x);
        }}
        onContentSizeChange={(width) => {
          const { x } = groupOf(whole);
          if (x > 0) scroller.current?.scrollTo({ x, animated: false });
          widths.current.content = width;
          showEdges();
        }}
        contentContainerStyle={CONTENT}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <RevealSidewaysContext value={reveal}>{children}</RevealSidewaysContext>
        </View>
      </ScrollView>
      {goesLeft && <EdgeFade side="left" color={ground} hasArrow={hasArrows} />}
      {goesRight && <EdgeFade side="right" color={ground} hasArrow={hasArrows} />}
    </View>
  );
}

const CONTENT = { flexGrow: 1 };

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, flexDirection: "row" },
});
