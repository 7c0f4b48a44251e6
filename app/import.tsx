export { CsvImportScreen as default } from "@/domains/transfer";
