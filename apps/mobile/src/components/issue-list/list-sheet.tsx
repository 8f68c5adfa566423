import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { ListContext, useList } from "@/state/list";

/** A sheet whose content works on the list that opened it. A sheet is drawn at the app's root, outside that list. */
export function ListSheet({ children, ...sheet }: SheetProps) {
  const list = useList();
  return (
    <Sheet {...sheet}>
      <ListContext value={list}>{children}</ListContext>
    </Sheet>
  );
}
