export { JoinCodeScreen as default } from "@/components/join/join-code-screen";
