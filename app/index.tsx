export { ReleaseListScreen as default } from "@/domains/review/components/list/ReleaseListScreen";
