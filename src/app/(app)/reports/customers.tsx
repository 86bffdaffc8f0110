export { CustomerReportScreen as default } from '@/features/reports';
