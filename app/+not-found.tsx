export { DeadEndScreen as default } from "@/navigation/DeadEndScreen";
