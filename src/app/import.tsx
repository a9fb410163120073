export { ImportScreen as default } from '@/components/record-file/import-screen';
