export { HiddenScreen as default } from '@/features/moderation/HiddenScreen';
