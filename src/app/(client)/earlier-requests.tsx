export { EarlierRequestsScreen as default } from '@/features/requests/EarlierRequestsScreen';
