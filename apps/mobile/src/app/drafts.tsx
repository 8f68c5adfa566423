export { DraftsScreen as default } from "@/components/drafts/drafts-screen";
