export { MeScreen as default } from '@/components/auth/MeScreen';
