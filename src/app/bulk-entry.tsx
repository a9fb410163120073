export { BulkEntryScreen as default } from '@/components/bulk-entry/bulk-entry-screen';
