import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";

import { useRoutes } from "./useRoutes";

export function BackButton(): ReactNode {
  const { back } = useRoutes();
  return <IconButton icon="chevron-back" label="Back" onPress={back} testID="back" />;
}
