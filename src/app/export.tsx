export { ExportScreen as default } from '@/components/record-file/export-screen';
