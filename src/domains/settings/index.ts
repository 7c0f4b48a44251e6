export { AppSettingsScreen } from "./components/AppSettingsScreen";
