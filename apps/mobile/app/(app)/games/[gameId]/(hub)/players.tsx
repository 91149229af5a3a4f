export { PlayersTab as default } from "@/components/players/players-tab";
