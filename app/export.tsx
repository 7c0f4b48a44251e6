export { CsvExportScreen as default } from "@/domains/transfer/components/CsvExportScreen";
