export { ThisRoundScreen as default } from "@/components/round/this-round-screen";
