export { AppSettingsScreen as default } from "@/domains/settings";
