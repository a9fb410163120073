export { WantedListScreen as default } from '@/components/explore/wanted-list-screen';
