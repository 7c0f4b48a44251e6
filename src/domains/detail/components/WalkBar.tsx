import { router } from "expo-router";
import type { ReactNode } from "react";

import { BottomBar } from "@/components/layout/BottomBar";
import { ButtonRow } from "@/components/layout/ButtonRow";
import { Button } from "@/components/ui/Button";

import type { Walk } from "../hooks/useWalk";

/** Steps replace the release in place, so that one Back returns to the list. */
export function WalkBar({ walk: { previousId, nextId } }: { walk: Walk }): ReactNode {
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          fills
          icon="chevron-back"
          title="Previous"
          disabled={!previousId}
          onPress={() => router.setParams({ id: previousId })}
          testID="detail-previous"
        />
        <Button
          fills
          trailingIcon="chevron-forward"
          title="Next"
          disabled={!nextId}
          onPress={() => router.setParams({ id: nextId })}
          testID="detail-next"
        />
      </ButtonRow>
    </BottomBar>
  );
}
