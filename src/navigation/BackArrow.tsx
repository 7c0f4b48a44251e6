import type { ReactNode } from "react";

import { GlyphButton } from "@/components/ui/GlyphButton";

import { useRoutes } from "./useRoutes";

export function BackArrow(): ReactNode {
  const { back } = useRoutes();
  return <GlyphButton icon="chevron-back" label="Back" onPress={back} testID="back" />;
}
