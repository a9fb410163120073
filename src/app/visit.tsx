export { VisitEditorScreen as default } from '@/components/visit/visit-editor-screen';
