import { Platform, StyleSheet } from "react-native";

import { inputSetter, textSetter } from "./text";

const SWITCH = Platform.select({
  ios: { width: 51, height: 31 },
  android: { width: 47, height: 27 },
});
/** How far below the status bar iOS starts a modal screen. */
const SHEET_DROP = 10;

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const isListCell = ({ props }) => props.index !== undefined && props.onLayout !== undefined;

/**
 * Turns the host tree that Jest renders into the views that a phone would lay out, by putting back
 * what the mocks leave out. Returns one root for the app and one for each Modal above it.
 */
export function rootViews(hosts, { width, height, fontScale, insets }) {
  const modals = [];
  const rootOf = (children) => ({ kind: "view", props: {}, style: { width, height }, children });
  const viewsOf = (children) => children?.flatMap(viewOf) ?? [];

  function viewOf(host) {
    const { type, props, children } = host;
    const style = styleOf(host);
    const view = { kind: "view", props, style, children: [] };
    if (style.display === "none") return [];

    switch (type) {
      case "Text":
        return { ...view, kind: "text", typeset: textSetter(host, fontScale) };
      case "TextInput":
        return { ...view, kind: "input", typeset: inputSetter(host, fontScale) };
      case "RCTSwitch":
      case "AndroidSwitch":
        return { ...view, kind: "switch", style: { ...style, ...SWITCH } };
      case "RCTScrollView":
        return scrollerOf(view, viewsOf(children.at(-1).children));
      case "Modal":
        modals.push(rootOf(viewsOf(children)));
        return [];
      case "RNSScreenStack":
        return { ...view, children: viewsOf(children?.slice(-1)) };
      case "RNSScreen":
      case "RNSModalScreen": {
        const isSheet = Platform.OS === "ios" && props.stackPresentation === "modal";
        const marginTop = isSheet && insets?.top ? insets.top + SHEET_DROP : 0;
        return { ...view, style: { flex: 1, marginTop }, children: viewsOf(children) };
      }
      case "RNSScreenContentWrapper":
        return { ...view, style: { ...unplaced(style), flex: 1 }, children: viewsOf(children) };
      case "RNSScreenStackHeaderConfig":
        return [];
      case "KeyboardProvider":
        return viewsOf(children);
      default:
        // FlashList places its cells by Jest's made-up sizes, so they are stacked afresh.
        if (children?.every(isListCell)) {
          const cells = [...children].sort((a, b) => styleOf(a).top - styleOf(b).top);
          return { ...view, style: { ...style, height: undefined }, children: viewsOf(cells) };
        }
        return {
          ...view,
          style: isListCell(host) ? unplaced(style) : style,
          children: viewsOf(children),
        };
    }
  }

  const app = rootOf(viewsOf(hosts));
  return [app, ...modals];
}

function unplaced({ position, top, right, bottom, left, width, height, ...style }) {
  return style;
}

function scrollerOf({ props, style }, children) {
  const flexDirection = props.horizontal ? "row" : "column";
  const contentStyle = { flexDirection, ...StyleSheet.flatten(props.contentContainerStyle) };
  return {
    kind: "scroller",
    props,
    style: { flexGrow: 1, flexShrink: 1, flexDirection, overflow: "scroll", ...style },
    children: [{ kind: "view", props: {}, style: contentStyle, children }],
  };
}
