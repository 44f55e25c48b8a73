export { AccountScreen as default } from '@/features/desk/AccountScreen';
