// Loaded here so that it hears the browser's Back before the router does.
import "@/navigation/useBrowserBack";

export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";
export { RootNavigator as default } from "@/shell/RootNavigator";
