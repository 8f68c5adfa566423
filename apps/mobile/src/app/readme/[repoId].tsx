export { ReadmeScreen as default } from "@/components/readme/readme-screen";
