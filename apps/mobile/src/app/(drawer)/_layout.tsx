export { DrawerLayout as default } from "@/components/drawer/drawer-layout";
