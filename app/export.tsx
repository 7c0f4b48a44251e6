export { CsvExportScreen as default } from "@/domains/export/components/CsvExportScreen";
