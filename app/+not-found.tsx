export { DeadEndScreen as default } from "@/domains/shell/components/DeadEndScreen";
