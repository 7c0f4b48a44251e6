export { AppSettingsScreen as default } from "@/domains/settings/components/AppSettingsScreen";
