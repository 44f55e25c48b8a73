export { DocumentsScreen as default } from '@/features/profileEditor/DocumentsScreen';
