export { ImageViewerScreen as default } from "@/components/image-viewer/image-viewer-screen";
