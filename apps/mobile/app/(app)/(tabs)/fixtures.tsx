export { FixturesScreen as default } from "@/components/fixtures/fixtures-screen";
