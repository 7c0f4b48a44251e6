export { CsvExportScreen as default } from "@/domains/transfer";
