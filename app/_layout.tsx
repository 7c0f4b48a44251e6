export { CrashScreen as ErrorBoundary } from "@/domains/shell/components/CrashScreen";
export { NotebookStack as default } from "@/domains/shell/components/NotebookStack";

// A link or a reload on any route still has the list beneath it.
export const unstable_settings = { anchor: "index" };
