export { SavedFiltersScreen as default } from "@/components/saved-filters/saved-filters-screen";
