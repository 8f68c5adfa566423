export { IssueListScreen as default } from "@/components/issue-list/issue-list-screen";
