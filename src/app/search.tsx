export { ShrineSearchScreen as default } from '@/components/search/shrine-search-screen';
