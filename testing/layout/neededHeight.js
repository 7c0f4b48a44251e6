import { marginOf, points } from "./styles";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isRow = ({ style }) => style.flexDirection?.startsWith("row");
const inFlow = ({ children }) => children.filter(({ style }) => style.position !== "absolute");

const withMargins = (box) =>
  ownNeed(box) + marginOf(box.style, "top") + marginOf(box.style, "bottom");

/** A box's children, in the lines that they stand in. */
function linesOf(box) {
  const children = inFlow(box);
  if (!isRow(box)) return children.map((child) => [child]);
  const lines = [];
  for (const child of children) {
    const line = lines.at(-1);
    const top = child.top - marginOf(child.style, "top");
    if (line?.some(({ bottom }) => top < bottom - 1)) line.push(child);
    else lines.push([child]);
  }
  return lines;
}

function ownNeed(box) {
  const { height, minHeight, gap, rowGap = gap } = box.style;
  const lines = linesOf(box).map((line) => Math.max(...line.map(withMargins)));
  const content = box.ink?.height ?? sum(lines) + points(rowGap) * Math.max(0, lines.length - 1);
  return Math.max(content + box.trim, points(height), points(minHeight));
}

/** The height that a box's content and style ask for, or its tallest neighbour's in a row. */
export function neededHeight(box) {
  const { parent } = box;
  if (!parent || box.style.position === "absolute") return ownNeed(box);
  const isWrapped = inFlow(parent).length === 1 && parent.height - box.height < 1;
  if (isWrapped && parent.parent) return neededHeight(parent);
  const line = linesOf(parent).find((neighbours) => neighbours.includes(box));
  return Math.max(...line.map(ownNeed));
}
