import { useEffect, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { announce } from "./announce";

interface AnnouncementProps extends ViewProps {
  text: string;
}

/** A view that screen readers speak when it appears: by its role on the web, by a call on phones. */
export function Announcement({ text, ...rest }: AnnouncementProps): ReactNode {
  useEffect(() => announce(text), [text]);
  return <View {...rest} role="alert" />;
}
