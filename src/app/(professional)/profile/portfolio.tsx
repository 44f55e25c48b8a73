export { PortfolioScreen as default } from '@/features/profileEditor/PortfolioScreen';
