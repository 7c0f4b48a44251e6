// Loaded here so that it hears the browser's Back before the router does.
import "@/navigation/useBrowserBack";

export { CrashScreen as ErrorBoundary } from "@/shell/CrashScreen";
export { NotebookStack as default } from "@/shell/NotebookStack";
