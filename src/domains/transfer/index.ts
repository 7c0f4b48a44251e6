export { CsvExportScreen } from "./components/CsvExportScreen";
