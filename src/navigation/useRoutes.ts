import { router, useNavigation, type Href } from "expo-router";
import { useEffect, useRef } from "react";

import type { EditorLink } from "@/core/notebook/editorLink";
import { newId } from "@/services/ids";
import { ensureRoom } from "@/store/releaseActions";
import { revealRelease } from "@/store/viewActions";

interface Routes {
  openRelease: (id: string) => void;
  openEditor: (link?: EditorLink) => void;
  /** With no scope, Export starts on the current view if a filter is on. */
  openExport: (scope?: "all") => void;
  openImport: () => void;
  showList: () => void;
  showInList: (id: string) => void;
  openSettings: () => void;
  back: () => void;
}

/** The ways out of a screen. Each visit takes only one, so a double tap navigates once. */
export function useRoutes(): Routes {
  const navigation = useNavigation();
  const isPushing = useRef(false);

  // The router queues a push, so the screen stays focused for a moment after it.
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        isPushing.current = false;
      }),
    [navigation]
  );

  const push = (href: Href): void => {
    if (isPushing.current || !navigation.isFocused()) return;
    isPushing.current = true;
    router.push(href);
  };

  const showList = (): void => router.dismissTo("/");

  return {
    openRelease: (id) => push({ pathname: "/release", params: { id } }),
    openEditor: (link = {}) => {
      const addsRelease = !link.unsaved && (!link.release || link.as);
      if (addsRelease && !ensureRoom(1)) return;
      push({ pathname: "/editor", params: { unsaved: newId(), ...link } });
    },
    openExport: (scope) => push({ pathname: "/export", params: scope && { scope } }),
    openImport: () => push("/import"),
    showList,
    showInList: (id) => {
      revealRelease(id);
      showList();
    },
    openSettings: () => push("/settings"),
    back: () => {
      if (!navigation.isFocused()) return;
      // After a link or a reload there is no screen beneath.
      if (navigation.canGoBack()) navigation.goBack();
      else router.replace("/");
    },
  };
}
