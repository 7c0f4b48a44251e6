import { screen } from "@testing-library/react-native";

import { nodeRequire } from "./nodeRequire";
import { resize } from "./sizes";
import { applyStyle } from "./styles";
import { rootViews } from "./views";

const { Edge, Errata, MeasureMode, loadYoga } = nodeRequire("yoga-layout/load");

const loading = loadYoga();

export function frameOf(left, top, width, height) {
  return { left, top, width, height, right: left + width, bottom: top + height };
}

function measure({ typeset }, offered, mode) {
  const room = mode === MeasureMode.Undefined ? Infinity : offered;
  const { width, height, isWrapped } = typeset(room);
  // Text that wraps takes all the width on offer, not that of its longest line.
  return { width: isWrapped ? room : Math.min(width, room), height };
}

function nodeOf(view, createNode) {
  const node = createNode();
  applyStyle(node, view.style);
  if (view.typeset) node.setMeasureFunc((width, mode) => measure(view, width, mode));
  const children = view.children.map((child) => nodeOf(child, createNode));
  children.forEach((child, at) => node.insertChild(child.node, at));
  return { node, view, children };
}

const insetOf = (node, edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);

/** The lines of a text or an input, and the frame that they cover. */
function inkOf(box, node, typeset) {
  const start = insetOf(node, Edge.Left);
  const room = Math.max(0, box.width - start - insetOf(node, Edge.Right));
  const { lines, width, height } = typeset(room);
  const indent = (room - width) * ({ center: 0.5, right: 1 }[box.style.textAlign] ?? 0);
  const isCentred = box.kind === "input" && !box.props.multiline;
  const drop = insetOf(node, Edge.Top) + (isCentred ? (box.height - box.trim - height) / 2 : 0);
  return { lines, ...frameOf(box.left + start + indent, box.top + drop, width, height) };
}

function boxOf({ node, view, children }, parent) {
  const { left, top, width, height } = node.getComputedLayout();
  const { kind, props, style, typeset } = view;
  const box = {
    ...frameOf(left + (parent?.left ?? 0), top + (parent?.top ?? 0), width, height),
    /** The height that padding and borders take. */
    trim: insetOf(node, Edge.Top) + insetOf(node, Edge.Bottom),
    kind,
    props,
    style,
    parent,
  };
  box.ink = typeset && inkOf(box, node, typeset);
  box.children = children.map((child) => boxOf(child, box));
  return box;
}

/**
 * Lays out what is rendered as React Native would at `size`. Returns a tree of boxes for the app,
 * and one for each Modal, in points from the screen's corner with nothing scrolled.
 */
export async function layOut(size) {
  await resize(size);
  const { Config, Node } = await loading;
  const config = Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const roots = rootViews([screen.toJSON()].flat(), size).map((view) => {
    const tree = nodeOf(view, () => Node.create(config));
    tree.node.calculateLayout(size.width, size.height);
    const box = boxOf(tree);
    tree.node.freeRecursive();
    return box;
  });
  config.free();
  return roots;
}

/** A box and all that it holds, in the order of drawing. */
export const flattened = (box) => [box, ...box.children.flatMap(flattened)];

/** From the parent up to the screen. */
export function ancestorsOf(box) {
  const ancestors = [];
  for (let outer = box.parent; outer; outer = outer.parent) ancestors.push(outer);
  return ancestors;
}
