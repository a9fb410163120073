export { ShrineScreen as default } from '@/components/shrine/shrine-screen';
