import { useEffect, type ReactNode } from "react";

import { ScreenFrame } from "@/navigation/ScreenFrame";

import { followNotebook, useList } from "../store/state";

import { AddReleaseButton } from "./AddReleaseButton";
import { ListControls } from "./ListControls";
import { ListTitleBar } from "./ListTitleBar";
import { ReleaseList } from "./ReleaseList";
import { RowPrompts } from "./RowPrompts";
import { BulkBar } from "./selection/BulkBar";
import { SelectionTitleBar } from "./selection/SelectionTitleBar";

export function ReleaseListScreen(): ReactNode {
  const isSelecting = useList((state) => state.selectedIds !== null);
  useEffect(() => followNotebook(), []);
  return (
    <ScreenFrame
      titleBar={isSelecting ? <SelectionTitleBar /> : <ListTitleBar />}
      bottomBar={isSelecting && <BulkBar />}
      floating={!isSelecting && <AddReleaseButton />}
    >
      <ListControls />
      <ReleaseList />
      <RowPrompts />
    </ScreenFrame>
  );
}
