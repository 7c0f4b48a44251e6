export { ReleaseDetail } from "./components/ReleaseDetail";
export { ReleaseDetailScreen } from "./components/ReleaseDetailScreen";
