export { ReleaseDetailScreen as default } from "@/domains/detail";
