export { ReleaseDetailScreen as default } from "@/domains/review/components/detail/ReleaseDetailScreen";
