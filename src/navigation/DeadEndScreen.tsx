import { router } from "expo-router";
import type { ReactNode } from "react";

import { Placard } from "@/components/feedback/Placard";
import { ScrollingColumn } from "@/components/layout/ScrollingColumn";
import { TitleBar } from "@/components/layout/TitleBar";
import { Button } from "@/components/ui/Button";

import { Page } from "./Page";

/** Where a link to a missing release or an unknown address ends. */
export function DeadEndScreen(): ReactNode {
  return (
    <Page titleBar={<TitleBar title="Not found" />}>
      <ScrollingColumn>
        <Placard
          icon="help-circle-outline"
          title="This release does not exist"
          detail="It may have been deleted, or the link may be wrong."
        >
          <Button kind="solid" title="Go to releases" onPress={() => router.dismissTo("/")} />
        </Placard>
      </ScrollingColumn>
    </Page>
  );
}
