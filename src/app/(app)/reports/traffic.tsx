export { TrafficReportScreen as default } from '@/features/reports';
