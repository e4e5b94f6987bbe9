export { MeScreen as default } from '@/components/settings/MeScreen';
