export { AccountDetailsScreen as default } from '@/features/settings/AccountDetailsScreen';
