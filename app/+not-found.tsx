export { MissingReleaseScreen as default } from "@/navigation/MissingReleaseScreen";
