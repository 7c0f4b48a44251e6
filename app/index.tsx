export { ReleaseListScreen as default } from "@/domains/list";
