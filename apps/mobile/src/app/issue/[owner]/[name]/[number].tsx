export { IssueScreen as default } from "@/components/thread/issue-screen";
