export { LookupScreen as default } from '@/features/desk/LookupScreen';
