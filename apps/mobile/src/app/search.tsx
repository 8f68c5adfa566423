export { SideListScreen as default } from "@/components/issue-list/side-list-screen";
