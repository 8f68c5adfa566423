export { RepositoriesScreen as default } from "@/components/repositories/repositories-screen";
