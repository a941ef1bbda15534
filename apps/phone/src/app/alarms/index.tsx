export { AlarmsScreen as default } from '@/features/alarms/alarms-screen';
