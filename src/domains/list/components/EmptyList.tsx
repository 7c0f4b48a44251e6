import type { ReactNode } from "react";

import { EmptyView } from "@/components/feedback/EmptyView";
import { Button } from "@/components/ui/Button";
import { useRoutes } from "@/navigation/useRoutes";
import { useNotebook } from "@/store/state";
import { clearFilters } from "@/store/viewActions";

export function EmptyList(): ReactNode {
  const { openEditor } = useRoutes();
  const hasRows = useNotebook((state) => state.releases.length > 0);
  const isLocked = useNotebook((state) => state.lock !== null);

  if (hasRows) {
    return (
      <EmptyView icon="search-outline" title="No releases match">
        <Button title="Clear filters" onPress={clearFilters} testID="clear-filters" />
      </EmptyView>
    );
  }
  // A notebook that could not be read is not an empty one. Its notice says so.
  if (isLocked) return null;
  return (
    <EmptyView icon="rocket-outline" title="No releases yet. Add your first release.">
      <Button kind="solid" icon="add" title="Add" onPress={openEditor} testID="add-first-release" />
    </EmptyView>
  );
}
