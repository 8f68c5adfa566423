import type { Node, NodeOf } from "@issue-client/core/markdown/ast";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AstRenderer, type RenderRules } from "react-native-markdown-display";
import { StyleSheet } from "react-native-unistyles";

import { CodeBlock } from "./code-block";
import { Details } from "./details";
import { ListItem } from "./list-item";
import { Gallery } from "./picture";
import { Prose } from "./prose";
import { Quote } from "./quote";
import { QuotedMail } from "./quoted-mail";
import { Cell, Row, Table } from "./table";

/** `parents` starts with the nearest. */
type Rules = {
  [Type in Node["type"]]: (node: NodeOf<Type>, children: ReactNode[], parents: Node[]) => ReactNode;
};

function spaceAbove(node: Node, [parent]: Node[]) {
  if (node.leads || node.continued) return undefined;
  if (node.type === "heading" || node.type === "rule" || node.type === "footnotes")
    return styles.wide;
  const isClose = node.type === "item" || (node.type === "list" && parent?.type === "item");
  return isClose ? styles.close : styles.apart;
}

const prose: Rules["paragraph"] & Rules["heading"] = (node, _children, parents) => (
  <Prose key={node.key} node={node} parents={parents} style={spaceAbove(node, parents)} />
);

const rules: Rules = {
  paragraph: prose,
  heading: prose,
  gallery: (node, _children, parents) => (
    <Gallery key={node.key} node={node} style={spaceAbove(node, parents)} />
  ),
  code: (node, _children, parents) => (
    <CodeBlock key={node.key} node={node} style={spaceAbove(node, parents)} />
  ),
  rule: (node, _children, parents) => (
    <View key={node.key} role="separator" style={[styles.rule, spaceAbove(node, parents)]} />
  ),
  quote: (node, children, parents) => (
    <Quote key={node.key} node={node} style={spaceAbove(node, parents)}>
      {children}
    </Quote>
  ),
  list: (node, children, parents) => (
    <View key={node.key} role="list" style={spaceAbove(node, parents)}>
      {children}
    </View>
  ),
  item: (node, children, parents) => (
    <ListItem key={node.key} node={node} parents={parents} style={spaceAbove(node, parents)}>
      {children}
    </ListItem>
  ),
  details: (node, children, parents) =>
    node.fold.isMail ? (
      <QuotedMail key={node.key} node={node}>
        {children}
      </QuotedMail>
    ) : (
      <Details key={node.key} node={node} style={spaceAbove(node, parents)}>
        {children}
      </Details>
    ),
  table: (node, children, parents) => (
    <Table key={node.key} node={node} style={spaceAbove(node, parents)}>
      {children}
    </Table>
  ),
  row: (node, children) => (
    <Row key={node.key} node={node}>
      {children}
    </Row>
  ),
  cell: (node, children, [, table]) => (
    <Cell key={node.key} node={node} columns={(table as NodeOf<"table">).columns}>
      {children}
    </Cell>
  ),
  footnotes: (node, children, parents) => (
    <View
      key={node.key}
      role="list"
      aria-label="Footnotes"
      style={[!node.continued && styles.footnotes, spaceAbove(node, parents)]}
    >
      {children}
    </View>
  ),
};

// The library's types describe its own parser's nodes, of which it only reads what ours have too.
const renderer = new AstRenderer(rules as unknown as RenderRules, {});

export const renderNode = (node: Node): ReactNode => renderer.renderNode(node, []);

const styles = StyleSheet.create((theme) => ({
  close: { marginTop: theme.space.xs },
  apart: { marginTop: 12 },
  wide: { marginTop: 20 },
  rule: { height: 1, marginBottom: theme.space.xs, backgroundColor: theme.colors.outline },
  footnotes: { paddingTop: 12, borderTopWidth: 1, borderColor: theme.colors.hairline },
}));
