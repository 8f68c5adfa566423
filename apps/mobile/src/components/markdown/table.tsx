import type { Column, NodeOf } from "@issue-client/core/markdown/ast";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors } from "@/constants/theme";

import { PieceFrame } from "./piece-frame";
import { Sideways } from "./sideways";

/** A generous average for the cells' 14 pt text, which may be bold or mono. */
const LETTER_WIDTH = 8.2;
const PADDING = 10;

/** The least width of some columns, and their claim on any room that is left over. */
function useWidth(columns: Column[]) {
  const letter = LETTER_WIDTH * useWindowDimensions().fontScale;
  return {
    width: columns.reduce((all, { min }) => all + Math.ceil(min * letter) + 2 * PADDING + 4, 0),
    flexGrow: columns.reduce((all, { min, max }) => all + Math.max(max - min, 1), 0),
  };
}

interface TableProps {
  node: NodeOf<"table">;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Table({ node: { columns, continued, continues }, style, children }: TableProps) {
  const size = useWidth(columns);
  return (
    <PieceFrame continued={continued} continues={continues} style={style}>
      <Sideways whole={columns} isLast={!continues} ground={colors.page} hasArrows={!continued}>
        <View role="table" style={size}>
          {children}
        </View>
      </Sideways>
    </PieceFrame>
  );
}

export function Row({ node, children }: { node: NodeOf<"row">; children: ReactNode }) {
  return (
    <View role="row" style={[styles.row, !node.leads && !node.continued && styles.ruled]}>
      {children}
    </View>
  );
}

interface CellProps {
  node: NodeOf<"cell">;
  columns: Column[];
  children: ReactNode;
}

export function Cell({ node: { column, columnSpan, header }, columns, children }: CellProps) {
  const size = useWidth(columns.slice(column, column + columnSpan));
  return (
    <View
      role={header ? "columnheader" : "cell"}
      style={[styles.cell, header && styles.header, column > 0 && styles.divided, size]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  row: { flexDirection: "row" },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { paddingHorizontal: PADDING, paddingVertical: space.sm },
  header: { backgroundColor: colors.card },
  divided: { borderLeftWidth: 1, borderColor: colors.hairline },
}));
