export { PreferencesScreen as default } from "@/domains/settings/components/PreferencesScreen";
