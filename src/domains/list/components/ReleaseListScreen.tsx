import type { ReactNode } from "react";

import { ScreenFrame } from "@/navigation/ScreenFrame";
import { useNotebook } from "@/store/state";

import { AddReleaseButton } from "./AddReleaseButton";
import { ListControls } from "./ListControls";
import { ListTitleBar } from "./ListTitleBar";
import { ReleaseList } from "./ReleaseList";
import { RowPrompts } from "./RowPrompts";
import { BulkBar } from "./selection/BulkBar";
import { SelectionTitleBar } from "./selection/SelectionTitleBar";

export function ReleaseListScreen(): ReactNode {
  const isSelecting = useNotebook((state) => state.selectedIds !== null);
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
