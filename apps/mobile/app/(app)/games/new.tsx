export { CreateGameScreen as default } from "@/components/create/create-game-screen";
