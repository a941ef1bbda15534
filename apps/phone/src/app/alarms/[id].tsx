export { AlarmScreen as default } from '@/features/alarms/alarm-screen';
