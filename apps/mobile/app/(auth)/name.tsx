export { NameScreen as default } from "@/components/auth/name-screen";
