export { InnerShrineListScreen as default } from '@/components/inner-shrine/inner-shrine-list-screen';
