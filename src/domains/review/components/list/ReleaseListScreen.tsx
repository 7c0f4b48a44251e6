import type { ReactNode } from "react";

import { Page } from "@/domains/shell/components/Page";
import { useNotebook } from "@/store/state";

import { BulkBar } from "../selection/BulkBar";
import { SelectionTitleBar } from "../selection/SelectionTitleBar";

import { AddReleaseButton } from "./AddReleaseButton";
import { ListControls } from "./ListControls";
import { ListTitleBar } from "./ListTitleBar";
import { ReleaseList } from "./ReleaseList";
import { RowPrompts } from "./RowPrompts";

export function ReleaseListScreen(): ReactNode {
  const isSelecting = useNotebook((state) => state.selectedIds !== null);
  return (
    <Page
      titleBar={isSelecting ? <SelectionTitleBar /> : <ListTitleBar />}
      bottomBar={isSelecting && <BulkBar />}
      floating={!isSelecting && <AddReleaseButton />}
    >
      <ListControls />
      <ReleaseList />
      <RowPrompts />
    </Page>
  );
}
