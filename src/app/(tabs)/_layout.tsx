export { TabNavigator as default } from '@/components/shell/floating-tab-bar';
