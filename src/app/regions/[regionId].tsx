export { RegionMapScreen as default } from '@/components/map/region-map-screen';
