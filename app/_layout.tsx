// Loaded here so that it hears the browser's Back before the router does.
import "@/domains/editing/hooks/useBrowserBack";

export { CrashScreen as ErrorBoundary } from "@/domains/shell/components/CrashScreen";
export { NotebookStack as default } from "@/domains/shell/components/NotebookStack";
