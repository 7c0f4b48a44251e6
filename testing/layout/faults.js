import { ancestorsOf, flattened } from "./boxes";
import { neededHeight } from "./neededHeight";
import { marginOf } from "./styles";

const MIN_TOUCH_SIZE = 44;
const SMALLEST_SCROLLER = 2 * MIN_TOUCH_SIZE;
const MOST_STRETCH = 1.5;
/** A word of this many letters has to fit on a line. */
const ORDINARY_WORD = 9;
/** Less than this is rounding. */
const SLACK = 0.5;

const SIDEWAYS = ["left", "right"];
const UPRIGHT = ["top", "bottom"];

const rounded = (points) => Math.round(points * 10) / 10;
const sizeOf = ({ width, height }) => `${rounded(width)}x${rounded(height)}`;
const placeOf = (frame) => `${sizeOf(frame)} at ${rounded(frame.left)},${rounded(frame.top)}`;

function nameOf(box) {
  const { testID, accessibilityLabel, "aria-label": label = accessibilityLabel } = box.props;
  if (testID) return testID;
  const runs = flattened(box).flatMap(({ ink }) => ink?.lines.flatMap((line) => line.runs) ?? []);
  const words = runs.map(({ font, text }) => (font.family === "Ionicons" ? "(icon)" : text));
  return `${box.kind} "${(label ?? words.join(" ")).slice(0, 30)}"`;
}

function isControl({ kind, props, children }) {
  if (kind === "input" || kind === "switch") return true;
  if (kind === "text") return props.onPress !== undefined;
  const isBackdrop = children.length === 0;
  return props.onClick !== undefined && !isBackdrop;
}

const isShown = (box) => ancestorsOf(box).every(({ style }) => style.visibility !== "hidden");

/** Spans its parent from top to bottom, so it is meant to lie over or under its siblings. */
function isCover({ style: { position, inset, top = inset, bottom = inset } }) {
  return position === "absolute" && top !== undefined && bottom !== undefined;
}

/** Controls on different planes may overlap: a scroll or a swipe brings them apart. */
const planeOf = (box) =>
  [box, ...ancestorsOf(box)].find((outer) => outer.kind === "scroller" || isCover(outer));

function sharedArea(a, b) {
  return {
    width: Math.min(a.right, b.right) - Math.max(a.left, b.left),
    height: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
  };
}

function overhang(frame, outer, side) {
  return side === "left" || side === "top" ? outer[side] - frame[side] : frame[side] - outer[side];
}

/** Says where `frame` leaves one of `containers`, other than in a direction that scrolls. */
function escapeOf(frame, containers, allowanceOf = () => 0) {
  const allowed = { left: SLACK, right: SLACK, top: SLACK, bottom: SLACK };
  let sides = [...SIDEWAYS, ...UPRIGHT];
  let isFloating = false;
  for (const outer of containers) {
    if (outer.kind === "scroller") {
      const scrolling = outer.props.horizontal ? SIDEWAYS : UPRIGHT;
      sides = sides.filter((side) => !scrolling.includes(side));
    }
    // What floats may leave the box that it is anchored to, unless that cuts it off.
    const binds = !isFloating || !outer.parent || (outer.style.overflow ?? "visible") !== "visible";
    const side = binds && sides.find((each) => overhang(frame, outer, each) > allowed[each]);
    if (side) {
      const container = outer.parent ? `its container (${placeOf(outer)})` : "the screen";
      const distance = rounded(overhang(frame, outer, side));
      return `(${placeOf(frame)}) is ${distance} past the ${side} of ${container}`;
    }
    for (const each of sides) allowed[each] += allowanceOf(outer, each);
    isFloating ||= outer.style.position === "absolute";
  }
}

const outside = (control) => escapeOf(control, ancestorsOf(control));

function spilled(text) {
  // A negative margin nudges text on purpose. A control has to stay whole for touches.
  const nudge = ({ style }, side) => Math.max(0, -marginOf(style, side));
  return escapeOf(text.ink, [text, ...ancestorsOf(text)], nudge);
}

function split({ ink }) {
  const part = ink.lines
    .filter(({ splitsWord }) => splitsWord)
    .map(({ runs }) => runs.map(({ text }) => text).join(""))
    .find(({ length }) => length < ORDINARY_WORD);
  return part && `breaks a word after "${part}"`;
}

function overlapping(control, at, controls) {
  const ancestors = ancestorsOf(control);
  for (const other of controls.slice(0, at)) {
    const area = sharedArea(control, other);
    if (area.width <= SLACK || area.height <= SLACK) continue;
    if (ancestors.includes(other) || planeOf(control) !== planeOf(other)) continue;
    return `covers ${sizeOf(area)} of ${nameOf(other)}`;
  }
}

function stretched(control) {
  if (control.props.multiline || control.height <= MOST_STRETCH * MIN_TOUCH_SIZE) return;
  // What a swipe uncovers is as tall as the row.
  const cover = [control, ...ancestorsOf(control)].find(isCover);
  const needed = Math.max(neededHeight(control), cover ? neededHeight(cover.parent) : 0);
  if (control.height > MOST_STRETCH * needed) {
    return `is ${rounded(control.height)} tall and needs ${rounded(needed)}`;
  }
}

function small(control) {
  const { hitSlop } = control.props;
  const reach = (side) => {
    const slop = typeof hitSlop === "number" ? hitSlop : (hitSlop?.[side] ?? 0);
    return Math.min(slop, Math.max(0, -overhang(control, control.parent, side)));
  };
  const width = control.width + reach("left") + reach("right");
  const height = control.height + reach("top") + reach("bottom");
  // The system fixes a switch's size, so a pressable row around it is its target.
  if (control.kind === "switch" && ancestorsOf(control).some(isControl)) return;
  if (Math.min(width, height) < MIN_TOUCH_SIZE - SLACK) {
    return `has a touch target of ${sizeOf({ width, height })}`;
  }
}

function squeezed(scroller) {
  const length = scroller.props.horizontal ? "width" : "height";
  const [content] = scroller.children;
  if (scroller[length] < Math.min(content[length], SMALLEST_SCROLLER) - SLACK) {
    return `shows ${rounded(scroller[length])} of its content's ${rounded(content[length])}`;
  }
}

/** Everything that is wrong in one tree of boxes, as `{ kind, box, name, detail }`. */
export function faultsIn(root) {
  const boxes = flattened(root);
  const controls = boxes.filter(isControl);
  const ofKind = (kind) => boxes.filter((box) => box.kind === kind);
  const texts = ofKind("text").filter(isShown);
  const check = (kind, rule, subjects) =>
    subjects.flatMap((box, at) => {
      const detail = rule(box, at, subjects);
      return detail ? { kind, box, name: nameOf(box), detail } : [];
    });

  return [
    ...check("outside", outside, controls),
    ...check("overlapping", overlapping, controls),
    ...check("stretched", stretched, controls),
    ...check("small", small, controls),
    ...check("spilled", spilled, texts),
    ...check("split", split, texts),
    ...check("squeezed", squeezed, ofKind("scroller")),
  ];
}

export const describeFault = ({ kind, name, detail }) => `${kind}: ${name} ${detail}`;
