export { ReleaseEditorScreen as default } from "@/domains/editing";
