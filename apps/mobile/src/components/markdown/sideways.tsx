import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { ScrollView } from "react-native";

type Scroller = ComponentRef<typeof ScrollView>;

interface Group {
  x: number;
  members: Set<Scroller>;
  leader?: Scroller;
  ledAt: number;
}

/** How long after the leader moved the others' scroll events are taken for echoes. */
const ECHO_MS = 150;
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

function settle(scroller: Scroller | null, whole: object, reveal: number | undefined): void {
  scroller?.scrollTo({ x: reveal ?? groupOf(whole).x, animated: false });
}

interface SidewaysProps {
  /** What this is a piece of. All its pieces scroll as one. */
  whole: object;
  /** A position to bring into view. */
  reveal?: number;
  /** Only the last piece shows the indicator. */
  isLast: boolean;
  children: ReactNode;
}

export function Sideways({ whole, reveal, isLast, children }: SidewaysProps) {
  const ref = useRef<Scroller>(null);

  useEffect(() => {
    const scroller = ref.current!;
    const { members } = groupOf(whole);
    members.add(scroller);
    return () => void members.delete(scroller);
  }, [whole]);

  const shown = useRef(whole);
  useEffect(() => {
    // Scrolling a new piece would force a layout for nothing.
    if (reveal !== undefined || shown.current !== whole) settle(ref.current, whole, reveal);
    shown.current = whole;
  }, [whole, reveal]);

  return (
    <ScrollView
      ref={ref}
      horizontal
      nestedScrollEnabled
      tabIndex={0}
      indicatorStyle="white"
      showsHorizontalScrollIndicator={isLast}
      bounces={false}
      scrollEventThrottle={16}
      onScroll={(event) => lead(groupOf(whole), ref.current, event.nativeEvent.contentOffset.x)}
      onContentSizeChange={() => {
        if (reveal ?? groupOf(whole).x) settle(ref.current, whole, reveal);
      }}
      contentContainerStyle={CONTENT}
    >
      {children}
    </ScrollView>
  );
}

const CONTENT = { flexGrow: 1 };
