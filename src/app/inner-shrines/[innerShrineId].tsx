export { InnerShrineScreen as default } from '@/components/inner-shrine/inner-shrine-screen';
