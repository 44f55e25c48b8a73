export { CalendarFeedScreen as default } from '@/features/calendarFeed/CalendarFeedScreen';
