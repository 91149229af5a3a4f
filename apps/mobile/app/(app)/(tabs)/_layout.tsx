export { BottomTabs as default } from "@/components/navigation/bottom-tabs";
