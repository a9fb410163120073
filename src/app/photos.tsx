export { PhotoViewerScreen as default } from '@/components/photo/photo-viewer-screen';
