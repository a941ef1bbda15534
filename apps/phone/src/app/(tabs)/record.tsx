export { RecordTab as default } from '@/features/records/record-tab';
