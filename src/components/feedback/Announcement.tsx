import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View, type ViewProps } from "react-native";

interface AnnouncementProps extends ViewProps {
  text: string;
}

/** A view that screen readers speak when it appears: by its role on the web, by a call on phones. */
export function Announcement({ text, ...rest }: AnnouncementProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <View {...rest} role="alert" />;
}
