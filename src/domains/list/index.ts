export { ReleaseListScreen } from "./components/ReleaseListScreen";
