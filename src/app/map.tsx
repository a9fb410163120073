export { NationalMapScreen as default } from '@/components/map/national-map-screen';
